import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import type { Http2Session } from 'node:http2';
import type { AddressInfo, Socket } from 'node:net';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { createApp } from '../app';
import { inFolder, OperatorError, reasonOf } from '../cli/operatorError';
import { codeOf } from '../db/faults';
import { diskMedia, UNFINISHED } from '../media/store';
import { servePages } from '../pages';
import type { DataSettings, ServerSettings } from '../settings';
import { publicAddress } from './addresses';
import { readCertificate } from './certificate';
import { makePrivateFolder, MEDIA_FOLDER, openData } from './data';
import { startHousekeeping } from './housekeeping';
import { logOptions } from './logs';
import { refusePlainHttp } from './proxy';

export interface RunningServer {
  url: string;
  /** Lets requests under way finish, then closes the database. */
  stop(): Promise<void>;
}

const GRACE_MS = 5_000;

/** Finds a folder that cannot be written now, not at a technician's first photo. */
async function prepareFolder(folder: string): Promise<void> {
  await makePrivateFolder(folder);
  const probe = join(folder, randomUUID() + UNFINISHED);
  await writeFile(probe, '');
  await rm(probe);
}

async function listen(app: FastifyInstance, { host, port }: ServerSettings): Promise<number> {
  await app.ready();
  try {
    await app.listen({ host, port });
    return (app.server.address() as AddressInfo).port;
  } catch (error) {
    const advice: Record<string, string> = {
      EADDRINUSE: `Port ${port} is taken. Stop what is using it, or set PORT to another.`,
      EACCES: `This user may not listen on port ${port}. Set PORT to 1024 or higher.`,
      EADDRNOTAVAIL: `HOST is ${host}, which is not an address of this machine.`,
    };
    throw new OperatorError(advice[codeOf(error)] ?? `Cannot listen on HOST ${host}: ${reasonOf(error)}`);
  }
}

/** Watches the server's connections. The function that it returns closes each once its requests are answered. */
function closerOf(app: FastifyInstance): () => Promise<void> {
  const [sockets, sessions] = [new Set<Socket>(), new Set<Http2Session>()];
  app.server.on('connection', (socket: Socket) =>
    sockets.add(socket.once('close', () => sockets.delete(socket))),
  );
  app.server.on('session', (session: Http2Session) =>
    sessions.add(session.once('close', () => sessions.delete(session))),
  );
  return async () => {
    // A connection that is busy now would otherwise be kept alive after its reply.
    const sweep = setInterval(() => {
      app.server.closeIdleConnections();
      for (const session of sessions) session.close();
    }, 50);
    const deadline = setTimeout(() => sockets.forEach((socket) => socket.destroy()), GRACE_MS);
    await app.close();
    clearInterval(sweep);
    clearTimeout(deadline);
  };
}

export async function startServer(
  settings: DataSettings & ServerSettings,
  pagesFolder: string,
): Promise<RunningServer> {
  const { dataDir, tls, proxies, logLevel } = settings;
  const mediaFolder = join(dataDir, MEDIA_FOLDER);
  const https = tls && (await readCertificate(tls));
  await inFolder(dataDir, () => prepareFolder(mediaFolder));
  const data = await openData(settings);
  try {
    const options = { database: data.db, media: diskMedia(mediaFolder), https, trustProxy: proxies };
    const app = await inFolder(dataDir, () =>
      createApp({ ...options, ...logOptions(logLevel, process.stderr) }),
    );
    if (proxies) refusePlainHttp(app);
    await servePages(app, pagesFolder);
    const close = closerOf(app);
    const port = await listen(app, settings);
    const stopHousekeeping = startHousekeeping(app);
    return {
      url: publicAddress({ ...settings, port }),
      async stop() {
        await Promise.all([close(), stopHousekeeping()]);
        await data.close();
        app.log.info('stopped');
      },
    };
  } catch (error) {
    await data.close();
    throw error;
  }
}
