import { UPLOAD_PART_TYPE, type UploadReply, type UploadStatus, type User } from '@jobcard/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { errors } from '../http/errors';
import { LEAN_HEADERS } from '../http/headers';
import { readId } from '../http/input';
import { everAssigned } from '../jobs/assignees';
import { readFileId, type FileRef, type Sender } from './admitFile';
import { findFile } from './files';
import { beginUpload, continueUpload, uploadState } from './resumable';
import { describeUpload, isResumable, readByteCount, readCreation, readPart } from './tus';
import { receiveWholeUpload } from './wholeUpload';

export async function mediaRoutes(app: FastifyInstance): Promise<void> {
  const { context } = app;
  const forPhones = { config: { access: 'signed-in', worksWhenExpired: true }, ...LEAN_HEADERS } as const;

  const assignmentOf = ({ companyId }: User, id: string): Promise<{ id: string; assigneeId: string }[]> =>
    context.db
      .selectFrom('jobs')
      .select(['id', 'assigneeId'])
      .where((job) => job.and({ companyId, id }))
      .execute();

  /** Only a job's present and past assignees may send its files. */
  async function senderOf(request: FastifyRequest): Promise<Sender> {
    const { user } = request;
    const jobId = readId(request, 'job');
    const own = await everAssigned(context.db, user, await assignmentOf(user, jobId));
    if (!own.has(jobId)) throw errors.notFound('job');
    return { companyId: user.companyId, jobId, userId: user.id, sessionHash: request.session.tokenHash };
  }

  const fileInPath = async (request: FastifyRequest): Promise<FileRef> => ({
    ...(await senderOf(request)),
    id: readFileId((request.params as { file: string }).file),
  });

  // Handed on as a stream, so that what arrives before a connection breaks can be kept.
  app.addContentTypeParser(UPLOAD_PART_TYPE, (_request, body, done) => done(null, body));

  app.post('/jobs/:id/photos', forPhones, async (request, reply): Promise<UploadReply | UploadStatus> => {
    const sender = await senderOf(request);
    if (!isResumable(request)) return { remoteKey: await receiveWholeUpload(request, sender) };
    const { id, ...declared } = readCreation(request);
    const state = await beginUpload(context, { ...sender, id }, declared, readPart(request));
    return describeUpload(reply.status(201).header('location', `/jobs/${sender.jobId}/photos/${id}`), state);
  });

  // Fastify answers tus's HEAD from this too. Phones use GET, since they trust only a reply with a body.
  app.get('/jobs/:id/photos/:file', forPhones, async (request, reply) =>
    describeUpload(reply, await uploadState(context, await fileInPath(request))),
  );

  app.patch('/jobs/:id/photos/:file', forPhones, async (request, reply) => {
    const file = await fileInPath(request);
    const offset = readByteCount(request, 'Upload-Offset');
    return describeUpload(reply, await continueUpload(context, file, offset, readPart(request)));
  });

  app.get('/media/:id', { config: { access: 'signed-in' } }, async (request, reply) => {
    const { user } = request;
    const image = await findFile(context.db, user.companyId, readId(request, 'image'));
    const size = image && (await context.media.size(image.mediaKey));
    if (!image || size === undefined) throw errors.notFound('image');
    if (user.role === 'employee') {
      const [job] = await assignmentOf(user, image.jobId);
      if (job?.assigneeId !== user.id) throw errors.notFound('image');
    }
    return reply
      .type(image.contentType)
      .header('content-length', size)
      .send(context.media.stream(image.mediaKey));
  });
}
