import { isCompletion } from '@jobcard/domain';
import type { OutboxItem } from '../../types/phone';
import type { Navigation } from '../../types/routes';

/** Opens the screen on which a failed item is entered again. Undefined where there is nothing to edit. */
export function correctionOf(item: OutboxItem): ((navigation: Navigation) => void) | undefined {
  if (item.kind === 'file' || item.op.op === 'delete') return undefined;
  const { jobId, op } = item;
  const id = op.entityId;
  switch (op.entity) {
    case 'timeEntry':
      return (to) => to.navigate('TimeEntry', { jobId, corrects: { id, ...op.payload } });
    case 'jobProduct':
      return (to) => to.navigate('ProductLine', { jobId, corrects: { id, ...op.payload } });
    case 'formResponse': {
      const { templateId, answers } = op.payload;
      return (to) => to.navigate('FormFill', { jobId, templateId, missingKey: Object.keys(answers)[0] });
    }
    case 'client':
      return (to) => to.navigate('Contact', { jobId });
    case 'photo':
      return (to) => to.navigate('Photo', { jobId, photoId: id });
    case 'signature':
      return undefined;
    case 'job':
      if (isCompletion(op)) return (to) => to.navigate('SignOff', { jobId });
      if (op.payload.notes === undefined) return undefined;
      return (to) => to.navigate('JobCard', { jobId, tab: 'notes' }, { pop: true });
  }
}
