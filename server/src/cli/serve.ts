import { describeAddresses } from '../serve/addresses';
import { startServer } from '../serve/server';
import type { DataSettings, ServerSettings } from '../settings';

/** Serves until it is told to stop. The addresses go to standard output, and the log to standard error. */
export async function serve(
  settings: DataSettings & ServerSettings,
  pagesFolder: string,
  note = '',
): Promise<void> {
  // A log that cannot be written, as on a full disk, must not stop the server.
  process.stderr.on('error', () => undefined);
  const server = await startServer(settings, pagesFolder);
  const stopping = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));

  const { dataDir, databaseUrl, insecureHttp, tls, proxies } = settings;
  console.log(`Job Card is running.\n\n${describeAddresses(server.url)}\n`);
  console.log(databaseUrl ? `Records are in PostgreSQL, and images in ${dataDir}` : `Data is in ${dataDir}`);
  if (insecureHttp && !tls && !proxies) console.log('INSECURE_DEV_HTTP is on: traffic is not encrypted.');
  if (note) console.log(`\n${note}`);

  await stopping;
  await server.stop();
}
