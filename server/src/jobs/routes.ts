import { jobPatchSchema, jobSchema, reviewSchema, type JobDetail } from '@jobcard/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { array, mixed, object } from 'yup';
import { readTogether, writeCompany, type CompanyWrite } from '../db/write';
import { readBody, readId } from '../http/input';
import { correctJob } from './corrections';
import { loadJobDetail } from './detail';
import { rateLabour } from './labourRate';
import { cancelJob, createJob, editJob } from './plan';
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

  app.patch('/jobs/:id', forManagers, async (request) => {
    const patch = readBody(request, jobPatchSchema);
    return changeJob(request, (...job) => editJob(...job, patch));
  });

  app.post('/jobs/:id/cancel', forManagers, async (request) => changeJob(request, cancelJob));

  app.post('/jobs/:id/labour-rate', forManagers, async (request) => changeJob(request, rateLabour));

  // An export leaves out a job that needs review, so reviewing works for as long as exports do.
  app.post('/jobs/:id/review', { config: { access: 'manager', worksWhenExpired: true } }, async (request) => {
    const review = readBody(request, reviewSchema);
    return changeJob(request, (...job) => reviewJob(...job, review));
  });

  app.post('/jobs/:id/corrections', forManagers, async (request) => {
    const { changes } = readBody(request, correctionSchema);
    return changeJob(request, (...job) => correctJob(...job, changes));
  });
}
