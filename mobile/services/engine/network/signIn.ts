import { check, loginSchema, type LoginReply } from '@jobcard/domain';
import type { AxiosInstance } from 'axios';
import { Refusal } from '../refusal';
import { asFailure } from './failure';
import { bodyOf, isLoginReply } from './replies';

/**
 * A server's address as typed or pasted, as its origin. Storage is filed under it, so every way
 * of typing one address must give the same text. With no scheme it is HTTPS.
 */
export function normaliseServerUrl(typed: string): string {
  const address = /^(?:(https?):\/\/)?([a-z0-9][a-z0-9.-]*|\[[0-9a-f:]+\])(?::(\d{1,5}))?(?:[/?#].*)?$/;
  const [, scheme = 'https', host, port] = address.exec(typed.trim().toLowerCase()) ?? [];
  if (!host) throw new Refusal("Enter the server's address, such as jobs.example.co.za.", 'serverUrl');
  const usualPort = scheme === 'https' ? '443' : '80';
  return `${scheme}://${host}${port && port !== usualPort ? `:${port}` : ''}`;
}

export async function requestSession(
  http: AxiosInstance,
  typed: { email: string; password: string },
): Promise<LoginReply> {
  const credentials = check(loginSchema, typed);
  if (!credentials.ok) throw new Refusal(credentials.message, Object.keys(credentials.fields).pop());
  try {
    return bodyOf(await http.post('/auth/login', credentials.value), isLoginReply);
  } catch (error) {
    const { kind, message } = asFailure(error);
    throw new Refusal(kind === 'offline' ? `${message} Signing in needs a connection.` : message);
  }
}
