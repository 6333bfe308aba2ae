import { byKind, type Change } from '@jobcard/domain';
import type { GlyphName } from '../../components/Glyph';
import type { JobView } from '../../types/phone';
import type { Navigation } from '../../types/routes';

interface KindView {
  icon: GlyphName;
  /** Opens the screen on which a failed change is entered again. */
  correct?(navigation: Navigation): void;
}

export function kindViewOf(change: Change, job: JobView): KindView {
  const jobId = job.id;
  const id = change.entityId;
  const line = (): KindView => ({
    icon: 'package-variant-closed',
    correct: (to) => to.navigate('ProductLine', { jobId, corrects: id }),
  });
  return byKind<KindView>(change, {
    callOut: () => ({ icon: 'clipboard-plus-outline' }),
    start: () => ({ icon: 'play-outline' }),
    location: () => ({ icon: 'map-marker-outline' }),
    signature: () => ({ icon: 'draw' }),
    removal: () => ({ icon: 'trash-can-outline' }),
    productLine: line,
    typedPart: line,
    timeEntry: () => ({
      icon: 'clock-outline',
      correct: (to) => to.navigate('TimeEntry', { jobId, corrects: id }),
    }),
    photo: () => ({ icon: 'camera-outline', correct: (to) => to.navigate('Photo', { jobId, photoId: id }) }),
    completion: () => ({ icon: 'check', correct: (to) => to.navigate('SignOff', { jobId }) }),
    notes: () => ({
      icon: 'note-text-outline',
      correct: (to) => to.navigate('JobCard', { jobId, tab: 'notes' }, { pop: true }),
    }),
    answers: ({ payload: { templateId, answers } }) => ({
      icon: 'format-list-checks',
      correct: (to) => to.navigate('FormFill', { jobId, templateId, missingKey: Object.keys(answers)[0] }),
    }),
    contact: () => ({
      icon: 'account-outline',
      // The screen edits the job's present client, who may not be the one that this was typed for.
      correct: id === job.client.id ? (to) => to.navigate('Contact', { jobId }) : undefined,
    }),
  });
}
