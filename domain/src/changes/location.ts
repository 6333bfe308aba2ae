import { object, type NumberSchema } from 'yup';
import type { JobCard } from '../card/types';
import { checkedNumber } from '../schemaParts';
import { completion } from './completion';
import { moment, nothing } from './fields';
import { jobOpHas, type JobChange } from './jobOp';
import type { ChangeKind } from './kind';
import { start } from './start';

/** An accuracy is the fix's radius, in metres. */
export interface LocationPart {
  startLat?: number;
  startLng?: number;
  startAccuracy?: number;
  completeLat?: number;
  completeLng?: number;
  completeAccuracy?: number;
}

const STAMPS = [
  { at: 'start', marks: start, words: 'Location at the start' },
  { at: 'complete', marks: completion, words: 'Location at completion' },
] as const;
type Stamp = (typeof STAMPS)[number];

const stampsIn = (payload: LocationPart): Stamp[] =>
  STAMPS.filter(({ at }) => payload[`${at}Lat`] !== undefined);

/** The first stamp of each moment stands. */
const newStamps = (card: JobCard, payload: LocationPart): Stamp[] =>
  stampsIn(payload).filter(({ at }) => card[`${at}Lat`] === null);

const degrees = (limit: number): NumberSchema =>
  checkedNumber((value) => (Math.abs(value) <= limit ? undefined : 'The GPS position is not on the globe.'));
const metres = checkedNumber((value) => (value >= 0 ? undefined : 'A GPS accuracy cannot be negative.'));

export const location: ChangeKind<JobChange> = {
  matches: (change) => jobOpHas(change, 'startLat', 'startLng', 'completeLat', 'completeLng'),
  schema: object({
    updatedAt: moment,
    startLat: degrees(90),
    startLng: degrees(180),
    startAccuracy: metres,
    completeLat: degrees(90),
    completeLng: degrees(180),
    completeAccuracy: metres,
  }).test('pairs', 'A GPS position needs both its latitude and its longitude.', (payload) =>
    STAMPS.every(({ at }) => typeof payload[`${at}Lat`] === typeof payload[`${at}Lng`]),
  ),
  protocol: ({ payload }) => (STAMPS.some(({ at }) => payload[`${at}Accuracy`] !== undefined) ? 2 : 1),
  references: () => ({}),
  office: false,
  problem: nothing,
  // A fix can come after its card has closed, so it is not logged as a change that needs a manager.
  merge: ({ card }, { payload }) => ({
    card: newStamps(card, payload).reduce((stamped, { at }) => {
      const fields = ([`${at}Lat`, `${at}Lng`, `${at}Accuracy`] as const).filter(
        (field) => payload[field] !== undefined,
      );
      return { ...stamped, ...Object.fromEntries(fields.map((field) => [field, payload[field]])) };
    }, card),
  }),
  // A stamp shares the fate of the work that it marks, or it would shut out the real one.
  mustBeHeld: ({ card }, { payload }, { userId, held = [] }) =>
    newStamps(card, payload).some(
      ({ marks }) =>
        card.assigneeId !== userId || held.some((sent) => sent.userId === userId && marks.matches(sent.op)),
    ),
  replaces: nothing,
  describe: ({ payload }) => ({
    summary: stampsIn(payload)
      .map(({ words }) => words)
      .join('; '),
  }),
  isPartOfSignOff: ({ payload }) => payload.completeLat !== undefined,
};
