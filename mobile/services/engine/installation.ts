import { isRecord } from '@jobcard/domain';
import type { AxiosInstance } from 'axios';

/** For a sign-in that release 0.1.0 made. Null if the server is itself on that release. */
export async function fetchInstallationId(http: AxiosInstance): Promise<string | null> {
  const { status, data } = await http.get<unknown>('/me');
  return status === 200 && isRecord(data) && typeof data.installationId === 'string'
    ? data.installationId
    : null;
}
