import { formsOn, type FindTemplate } from './forms';
import type { JobCard } from './types';

export type CompletionGap = { message: string } & (
  { kind: 'time' } | { kind: 'field'; templateId: string; fieldKey: string } | { kind: 'signature' }
);

/** All that a card still needs before it can be completed. */
export function completionGaps(card: JobCard, findTemplate: FindTemplate): CompletionGap[] {
  const gaps: CompletionGap[] = [];
  if (!card.timeEntries.some((entry) => entry.end !== null)) {
    gaps.push({ kind: 'time', message: 'Record the time worked.' });
  }
  for (const { template, missing } of formsOn(card, findTemplate)) {
    for (const field of missing) {
      const message = `${field.type === 'check' ? 'Tick' : 'Answer'} "${field.label}" in ${template.name}.`;
      gaps.push({ kind: 'field', templateId: template.id, fieldKey: field.key, message });
    }
  }
  if (!card.signature) gaps.push({ kind: 'signature', message: "Get the client's name and signature." });
  return gaps;
}
