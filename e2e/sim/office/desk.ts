import type { JobDetail, JobListItem, Page } from '@jobcard/domain';
import { checkBill } from '../checks/billing';
import { checkFlags } from '../checks/flags';
import { OFFICE } from '../record';
import type { Work } from '../work';
import type { World } from '../world';

export interface OfficeRequest {
  method: 'POST' | 'PATCH' | 'PUT' | 'DELETE';
  url: string;
  body?: object;
  jobId?: string;
  /** Matches the message of a 400 that this request has cause to get. */
  mayBeInvalid?: RegExp;
}

/** The reply, if the server did it. A manager who meets an expired subscription pays, and asks again. */
export async function ask<T = object>(
  world: World,
  name: string,
  request: OfficeRequest,
): Promise<T | undefined> {
  const { method, url, body, jobId, mayBeInvalid } = request;
  const response = await world.office.send(method, url, body);
  const { statusCode } = response;
  const sent = JSON.stringify(body ?? {}).replace(/[\da-f-]{30}([\da-f]{6})/g, '$1');
  const what = `${name}${jobId ? ` ${world.jobName(jobId)}` : ''} ${sent.slice(0, 200)}`;
  world.journal.note(`office: ${what}: ${statusCode}`, jobId ? [jobId] : []);
  if (statusCode === 402) {
    await world.office.must('POST', '/billing/purchase', { plan: 'yearly' });
    return ask(world, name, request);
  }
  if (statusCode === 400 && !mayBeInvalid?.test(response.body))
    throw new Error(`The office's "${name}" was invalid: ${response.body}`);
  if (statusCode >= 300) return undefined;
  world.journal.count('action', `office: ${name}`);
  return statusCode === 204 ? ({} as T) : response.json<T>();
}

/** Every page is judged as it is shown. */
function show(world: World, page: JobDetail): JobDetail {
  checkBill(world, page);
  checkFlags(world, page);
  world.pagesShown.push(page);
  return page;
}

export async function openPage(world: World, jobId: string): Promise<JobDetail> {
  return show(world, await world.office.must<JobDetail>('GET', `/jobs/${jobId}`));
}

/** A page to act from: often one that was opened a while ago. */
export async function pageOf(world: World, jobId: string, { toReview = false } = {}): Promise<JobDetail> {
  const stale = world.random.pick(
    world.pagesShown.filter(({ id, needsReview }) => id === jobId && (needsReview || !toReview)).slice(-3),
  );
  if (!stale || world.liftedAt < Infinity || world.random.chance(0.5)) return openPage(world, jobId);
  world.journal.count('action', 'office: use a stale page');
  world.journal.note(`office: goes back to an old page of ${world.jobName(jobId)}`, [jobId]);
  return stale;
}

/** A request whose reply is the job's page. `noteDone` records what the manager did, before that page is judged. */
export async function changeJob(
  world: World,
  name: string,
  request: OfficeRequest & { jobId: string },
  noteDone: (after: JobDetail) => void,
): Promise<boolean> {
  const after = await ask<JobDetail>(world, name, request);
  if (!after) return false;
  noteDone(after);
  show(world, after);
  return true;
}

export async function listJobIds({ office }: World, filter = ''): Promise<string[]> {
  const { items } = await office.must<Page<JobListItem>>('GET', `/jobs?limit=200&${filter}`);
  return items.map(({ id }) => id);
}

export function enter(world: World, jobId: string, work: Work): void {
  const author = { phone: OFFICE, userId: world.stage.admin.user.id };
  world.record.add({ ...author, at: world.clock.now(), jobId, work, state: 'shown', clockError: 0 });
}
