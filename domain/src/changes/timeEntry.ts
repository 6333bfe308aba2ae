import { boolean, object } from 'yup';
import { describeTime, spanProblem, type Span } from '../card/hours';
import type { TimeEntry } from '../card/types';
import { MINUTE } from '../dates';
import { LIMITS } from '../limits';
import { checkedNumber, timestampText } from '../schemaParts';
import { id, isUpsertOf, moment, nothing } from './fields';
import type { ChangeKind, UpsertOf } from './kind';
import { edited } from './lastWrite';
import { isVoided, noteOverruled, replacing } from './rows';

/** A timer that arrives before its own start shows that the clock had jumped, whichever phone stops it. */
function clockAhead({ start, end }: Span, arrivedAt = start): Pick<TimeEntry, 'clockJumpMinutes'> {
  const minutes = Math.floor((Date.parse(start) - Date.parse(arrivedAt)) / MINUTE);
  return end === null && minutes > LIMITS.clockToleranceMinutes ? { clockJumpMinutes: minutes } : {};
}

export const timeEntry: ChangeKind<UpsertOf<'timeEntry', Omit<TimeEntry, 'id' | 'userId'>>> = {
  matches: isUpsertOf('timeEntry'),
  schema: object({
    jobId: id,
    start: moment,
    end: timestampText().nullable().defined(),
    billable: boolean().strict().required(),
    clockJumpMinutes: checkedNumber((minutes) =>
      Number.isSafeInteger(minutes) ? undefined : 'clockJumpMinutes must be a whole number.',
    ),
  }).test((span, { createError }) => {
    const message = spanProblem(span);
    return !message || createError({ message });
  }),
  protocol: ({ payload }) => (payload.clockJumpMinutes === undefined ? 1 : 2),
  references: () => ({ row: 'timeEntry' }),
  office: true,
  problem({ card }, { entityId, payload: { end } }, { actor }) {
    if (end === null) return actor === 'office' ? 'A time entry from the office needs an end.' : undefined;
    const running = card.timeEntries.find((entry) => entry.end === null && entry.id === entityId);
    return running && spanProblem({ start: running.start, end });
  },
  // The first values stand, except that a timer gets its end once.
  merge({ card }, { entityId, payload }, { userId, arrivedAt }, log) {
    if (isVoided(card, entityId, log)) return {};
    const entry = card.timeEntries.find((candidate) => candidate.id === entityId);
    if (!entry)
      return edited(card, log, {
        timeEntries: [
          ...card.timeEntries,
          { id: entityId, ...clockAhead(payload, arrivedAt), ...payload, userId },
        ],
      });
    const stops = entry.end === null && payload.end !== null && payload.end > entry.start;
    const standing = stops ? { ...payload, ...entry, end: payload.end } : entry;
    noteOverruled(standing, payload, log);
    return stops ? edited(card, log, { timeEntries: replacing(card.timeEntries, entry, standing) }) : {};
  },
  replaces: nothing,
  describe: ({ payload }) => ({ summary: describeTime(payload) }),
};
