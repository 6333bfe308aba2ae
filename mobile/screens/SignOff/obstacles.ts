import { completionGaps, formsOn, isCompletion, type FindTemplate, type JobCard } from '@jobcard/domain';
import type { JobView, PhoneView } from '../../types/phone';
import type { Navigation } from '../../types/routes';
import { DRAFT_KEYS } from '../../utils/draftKeys';

export interface Obstacle {
  key: string;
  message: string;
  /** Opens the place where it is put right. */
  open(navigation: Navigation): void;
}

/** All that stands between a card and its signature. `card` is the job's, with its timer stopped. */
export function obstaclesTo(
  job: JobView,
  card: JobCard,
  findTemplate: FindTemplate,
  drafts: PhoneView['drafts'],
): Obstacle[] {
  const hasDraft = (key: string): boolean => key in drafts;
  const jobId = job.id;
  const found = new Map<string, Obstacle>();
  const add = (key: string, message: string, open: Obstacle['open']): void =>
    void found.set(key, { key, message, open });
  const addField = (templateId: string, missingKey: string, message: string): void =>
    add(`${templateId}/${missingKey}`, message, (to) =>
      to.navigate('FormFill', { jobId, templateId, missingKey }),
    );

  for (const gap of completionGaps(card, findTemplate)) {
    if (gap.kind === 'field') addField(gap.templateId, gap.fieldKey, gap.message);
    if (gap.kind === 'time')
      add('time', gap.message, (to) => to.popTo('JobCard', { jobId, tab: 'time', showMissing: true }));
  }

  // Text that was typed but is not on the card would otherwise be left behind without a word.
  for (const { template } of formsOn(card, findTemplate)) {
    for (const { key, label } of template.fields) {
      if (!hasDraft(DRAFT_KEYS.answer(jobId, template.id, key))) continue;
      addField(template.id, key, `Finish or clear "${label}" in ${template.name}.`);
    }
  }
  if (hasDraft(DRAFT_KEYS.notes(jobId))) {
    add('notes', 'Save your notes.', (to) => to.popTo('JobCard', { jobId, tab: 'notes' }));
  }
  for (const { id: photoId } of card.photos.filter(({ id }) => hasDraft(DRAFT_KEYS.caption(jobId, id)))) {
    add(photoId, "Save a photo's caption.", (to) => to.navigate('Photo', { jobId, photoId }));
  }

  for (const item of job.outbox) {
    if (item.state !== 'failed' || item.kind !== 'op' || isCompletion(item.op)) continue;
    add(item.id, `Correct or discard "${item.summary}", which failed.`, (to) =>
      to.navigate('Outbox', undefined, { pop: true }),
    );
  }
  return [...found.values()];
}
