import { MINUTE, SECOND } from '@jobcard/domain';
import { previewSignOff } from '../../../mobile/services/engine/capture/signOff';
import { checkSummary } from '../checks/signing';
import type { Handset } from '../handset';
import { samplePng } from '../ports';
import { completes, type Completion, type Work } from '../work';
import type { World } from '../world';
import { answerForm } from './fields';
import { replaceProduct } from './rows';
import { edit, enter, save, type Visit } from './save';
import { addTime, answerWhenStopped, noteTimerStart, timerStops } from './time';

// Opening a job, starting it and having it signed.

export async function openCallOut(world: World, handset: Handset): Promise<void> {
  const { random, record } = world;
  const form = random.chance(0.4) && random.pick(handset.app.view().catalogue.templates);
  const known = handset.app.view().jobs.filter(({ removed, client }) => !removed && client.id !== '');
  const typed = { id: random.uuid(), name: `Sample Client ${world.serial()}`, address: '9 Sample Street' };
  const { id, name, address } = (random.chance(0.5) && random.pick(known)?.client) || typed;
  const input = {
    id: random.uuid(),
    description: `Sample call-out ${world.serial()}`,
    client: { id, name, address },
    templateIds: form ? [form.id] : [],
  };
  record.given.add(`${handset.user.id}/${input.id}`);
  const work: Work = { kind: 'callOut', description: input.description };
  await save({ world, handset, job: input }, 'open a call-out', [work], () =>
    handset.app.capture.openCallOut(input),
  );
}

async function stamp(visit: Visit, moment: 'start' | 'complete'): Promise<void> {
  const { world, handset, job } = visit;
  if (!handset.signedIn || world.random.chance(0.6)) return;
  const lat = -26 - world.serial() / 1_024;
  const answer = await save(visit, 'stamp the location', [], () =>
    handset.app.capture.stampLocation(job.id, moment, { lat, lng: 28, accuracy: 12 }),
  );
  // Nobody asks for a stamp, so it is promised only if the card then shows it.
  const shown = answer === 'done' && handset.job(job.id)?.card[`${moment}Lat`] === lat;
  if (answer !== 'refused') enter(visit, { kind: 'stamp', moment, lat }, shown ? 'shown' : 'unsure');
}

export async function start(visit: Visit): Promise<void> {
  const { world, handset, job } = visit;
  const timer = world.random.chance(0.4);
  const answer = await edit(visit, 'start a job', [{ kind: 'start' }], () =>
    handset.app.capture.startJob(job.id, { timer }),
  );
  if (timer) noteTimerStart(visit, answer);
  if (answer === 'done') await stamp(visit, 'start');
}

async function confirm(visit: Visit): Promise<void> {
  const { world, handset, job } = visit;
  const { app, user } = handset;
  const shown = previewSignOff({ ...app.view(), userId: user.id }, job, app.now());
  const stops = timerStops(visit);
  // The client reads the summary, and the card may change under it meanwhile.
  await world.clock.advance(world.random.pick([0, 0, 5 * SECOND, MINUTE]));
  const latest = handset.signedIn ? handset.job(job.id) : undefined;
  if (!latest) return;

  const [id, signerName] = [world.random.uuid(), `Signer ${world.serial()}.`];
  const bytes = samplePng(id);
  const sourceUri = `data:image/png;base64,${bytes.toString('base64')}`;
  const completion: Completion = { kind: 'completion', signatureId: id, shown: shown.summary };
  const works: Work[] = [
    ...stops,
    { kind: 'signature', id, signerName },
    { kind: 'file', id, bytes },
    completion,
  ];
  const answer = await edit({ ...visit, job: latest }, 'sign off', works, () =>
    app.capture.completeJob(job.id, { signatureId: id, signerName, sourceUri, shown }),
  );
  if (answer !== 'done') return;
  checkSummary(visit, shown.summary);
  completion.opId = handset
    .job(job.id)
    ?.outbox.findLast((item) => item.kind === 'op' && completes(item.op))?.id;
  await stamp(visit, 'complete');
}

/** Fills in whatever the card still lacks, often changes a line at the last moment, and has it signed. */
export async function signOff({ world, handset, job: { id } }: Visit): Promise<void> {
  const steps: ((visit: Visit) => Promise<unknown> | false)[] = [
    (visit) => visit.job.card.timeEntries.length === 0 && addTime(visit),
    (visit) => answerForm(visit, true),
    (visit) => world.random.chance(0.5) && replaceProduct(visit),
    answerWhenStopped,
    confirm,
  ];
  for (const step of steps) {
    const job = handset.signedIn ? handset.job(id) : undefined;
    if (job?.editable) await step({ world, handset, job });
  }
}
