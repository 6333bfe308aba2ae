import {
  jobPatchSchema,
  jobSchema,
  liftRecoveredSchema,
  reviewSchema,
  type JobDetail,
} from '@jobcard/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { array, mixed, object } from 'yup';
import { readTogether, writeCompany, type CompanyWrite } from '../db/write';
import { errors } from '../http/errors';
import { readBody, readId, readQuery } from '../http/input';
import { pageQuery, readAfter } from '../http/paging';
import { correctJob } from './corrections';
import { loadJobDetail } from './detail';
import { loadHistory } from './historyPages';
import { rateLabour } from './labourRate';
import { cancelJob, createJob, editJob } from './plan';
import { liftRecovered, listRecovered } from './recovered';
import { reviewJob } from './review';

const correctionSchema = object({
  changes: array(mixed())
    .required()
    .min(1, 'Give at least one change.')
    .max(200, 'Give at most ${max} changes.'),
});

type JobWork = (write: CompanyWrite, userId: string, jobId: string) => Promise<void>;

export async function jobRoutes(app: FastifyInstance): Promise<void> {
  const { context } = app;
  const forManagers = { config: { access: 'manager' } } as const;
  // An export leaves out a job that needs review, so reviewing works for as long as exports do.
  const forReview = { config: { access: 'manager', worksWhenExpired: true } } as const;

  function changeJob(request: FastifyRequest, work: JobWork): Promise<JobDetail> {
    const jobId = readId(request, 'job');
    const { id: userId, companyId } = request.user;
    return writeCompany(context, companyId, async (write) => {
      await work(write, userId, jobId);
      return loadJobDetail(write.db, companyId, jobId);
    });
  }

  app.post('/jobs', forManagers, async (request) => {
    const input = readBody(request, jobSchema);
    const { id: userId, companyId } = request.user;
    return writeCompany(context, companyId, async (write) =>
      loadJobDetail(write.db, companyId, await createJob(write, userId, input)),
    );
  });

  app.get('/jobs/:id', forManagers, async (request) => {
    const jobId = readId(request, 'job');
    return readTogether(context.db, (db) => loadJobDetail(db, request.user.companyId, jobId));
  });

  app.get('/jobs/:id/history', forManagers, async (request) => {
    const jobId = readId(request, 'job');
    const { after, limit } = readQuery(request, pageQuery);
    const { companyId } = request.user;
    const page = await readTogether(context.db, (db) =>
      loadHistory({ db, companyId }, jobId, limit, readAfter(after, [0, 0])),
    );
    // Every job's history starts with its creation.
    if (page.items.length === 0) throw errors.notFound('job');
    return page;
  });

  app.get('/jobs/recovered', forManagers, async (request) => {
    const { after, limit } = readQuery(request, pageQuery);
    const { companyId } = request.user;
    return listRecovered({ db: context.db, companyId }, limit, readAfter(after, [0])?.[0]);
  });

  app.post('/jobs/recovered', forReview, async (request) => {
    const input = readBody(request, liftRecoveredSchema);
    const { id: userId, companyId } = request.user;
    return { lifted: await writeCompany(context, companyId, (write) => liftRecovered(write, userId, input)) };
  });

  app.patch('/jobs/:id', forManagers, async (request) => {
    const patch = readBody(request, jobPatchSchema);
    return changeJob(request, (...job) => editJob(...job, patch));
  });

  app.post('/jobs/:id/cancel', forManagers, async (request) => changeJob(request, cancelJob));

  app.post('/jobs/:id/labour-rate', forManagers, async (request) => changeJob(request, rateLabour));

  app.post('/jobs/:id/review', forReview, async (request) => {
    const review = readBody(request, reviewSchema);
    return changeJob(request, (...job) => reviewJob(...job, review));
  });

  app.post('/jobs/:id/corrections', forManagers, async (request) => {
    const { changes } = readBody(request, correctionSchema);
    return changeJob(request, (...job) => correctJob(...job, changes));
  });
}
