import { CONTACT_FIELDS, excerpt, type ContactField, type Naming } from '@jobcard/domain';
import type { JobView, PhoneView } from '../types/phone';
import type { Navigation } from '../types/routes';
import { DRAFT_KEYS } from './draftKeys';
import { parseDraft } from './drafts';
import { hasNote, hasRow, isOtherClient } from './jobRows';
import type { LineFields } from './lineForm';
import type { TimeFields } from './timeForm';

/** A form with a Save button that was left half typed. */
export interface UnsavedEntry {
  draftKey: string;
  title: string;
  detail: string;
  open(navigation: Navigation): void;
}

export function unsavedEntries(job: JobView, drafts: PhoneView['drafts'], naming: Naming): UnsavedEntry[] {
  const { id: jobId, cardWithAdditions: card } = job;
  const found: UnsavedEntry[] = [];
  /** Undefined stands for a new row, and an id for the correction of that row. */
  const slots = (rows: { id: string }[]): (string | undefined)[] => [undefined, ...rows.map(({ id }) => id)];

  for (const corrects of slots(card.timeEntries)) {
    const draftKey = DRAFT_KEYS.time(jobId, corrects);
    const draft = parseDraft<TimeFields>(drafts[draftKey]);
    if (!draft || hasRow(job, draft.id)) continue;
    found.push({
      draftKey,
      title: corrects ? 'Corrected time entry' : 'Time entry',
      detail: `${draft.day ?? ''} ${draft.start || '…'} to ${draft.end || '…'}`.trim(),
      open: (to) => to.navigate('TimeEntry', { jobId, corrects }),
    });
  }

  for (const corrects of slots(card.jobProducts)) {
    const draftKey = DRAFT_KEYS.product(jobId, corrects);
    const draft = parseDraft<LineFields>(drafts[draftKey]);
    if (!draft || hasRow(job, draft.id)) continue;
    const name = draft.description || naming.findProduct(draft.productId ?? '')?.name;
    found.push({
      draftKey,
      title: corrects ? 'Corrected product line' : 'Product line',
      detail: `${draft.quantity || '…'} × ${name ?? '…'}`,
      open: (to) => to.navigate('ProductLine', { jobId, corrects }),
    });
  }

  const draftKey = DRAFT_KEYS.contact(jobId);
  const contact = parseDraft<Record<ContactField, string>>(drafts[draftKey]);
  if (contact && job.editable && !isOtherClient(job, contact.id)) {
    const detail = CONTACT_FIELDS.map((field) => contact[field])
      .filter(Boolean)
      .join(', ');
    found.push({ draftKey, title: 'Contact', detail, open: (to) => to.navigate('Contact', { jobId }) });
  }

  const noteKey = DRAFT_KEYS.addedNote(jobId);
  const note = parseDraft<{ note: string }>(drafts[noteKey])?.note ?? '';
  if (!hasNote(job, note)) {
    const open: UnsavedEntry['open'] = (to) => to.navigate('AddNote', { jobId });
    found.push({ draftKey: noteKey, title: 'Note', detail: excerpt(note), open });
  }
  return found;
}
