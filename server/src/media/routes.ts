import type { UploadReply, User } from '@jobcard/domain';
import type { FastifyInstance } from 'fastify';
import { errors } from '../http/errors';
import { LEAN_HEADERS } from '../http/headers';
import { readId } from '../http/input';
import { everAssigned } from '../jobs/assignees';
import { readJobImage } from './files';
import { readUpload } from './readUpload';
import { storeUpload } from './storeUpload';

export async function mediaRoutes(app: FastifyInstance): Promise<void> {
  const { context } = app;
  const forPhones = { config: { access: 'signed-in', worksWhenExpired: true }, ...LEAN_HEADERS } as const;

  const assignmentOf = ({ companyId }: User, id: string): Promise<{ id: string; assigneeId: string }[]> =>
    context.db
      .selectFrom('jobs')
      .select(['id', 'assigneeId'])
      .where((job) => job.and({ companyId, id }))
      .execute();

  app.post('/jobs/:id/photos', forPhones, async (request): Promise<UploadReply> => {
    const { user } = request;
    const jobId = readId(request, 'job');
    const own = await everAssigned(context.db, user, await assignmentOf(user, jobId));
    if (!own.has(jobId)) throw errors.notFound('job');
    const upload = await readUpload(request);
    await storeUpload(context, user, jobId, upload);
    return { remoteKey: upload.id };
  });

  app.get('/media/:id', { config: { access: 'signed-in' } }, async (request, reply) => {
    const { user } = request;
    const image = await readJobImage(context, user.companyId, readId(request, 'image'));
    if (!image) throw errors.notFound('image');
    if (user.role === 'employee') {
      const [job] = await assignmentOf(user, image.jobId);
      if (job?.assigneeId !== user.id) throw errors.notFound('image');
    }
    return reply.type(image.contentType).send(image.bytes);
  });
}
