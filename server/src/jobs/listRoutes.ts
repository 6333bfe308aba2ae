import { JOB_STATUSES, timestampText, uuidText } from '@jobcard/domain';
import type { FastifyInstance } from 'fastify';
import { string } from 'yup';
import { readQuery } from '../http/input';
import { switchParam } from '../http/listQuery';
import { pageQuery } from '../http/paging';
import { listJobs } from './list';

const commaList = (text = ''): string[] => text.split(',').map((part) => part.trim());

const jobQuery = pageQuery.shape({
  status: string().test(
    'statuses',
    `status must be one or more of ${JOB_STATUSES.join(', ')}, joined by commas.`,
    (text) => !text || commaList(text).every((part) => JOB_STATUSES.some((status) => status === part)),
  ),
  assigneeId: uuidText(),
  needsReview: switchParam(),
  scheduledFrom: timestampText(),
  scheduledBefore: timestampText(),
});

export async function jobListRoutes(app: FastifyInstance): Promise<void> {
  app.get('/jobs', { config: { access: 'manager' } }, async (request) => {
    const { status, needsReview, ...query } = readQuery(request, jobQuery);
    return listJobs(app.context.db, request.user.companyId, {
      ...query,
      statuses: JOB_STATUSES.filter((known) => commaList(status).includes(known)),
      needsReview: needsReview === undefined ? undefined : needsReview === 'true',
    });
  });
}
