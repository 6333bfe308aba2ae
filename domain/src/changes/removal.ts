import { object } from 'yup';
import { describeTime } from '../card/hours';
import { describeLine, type Naming } from '../card/names';
import type { JobCard } from '../card/types';
import { id, nothing } from './fields';
import type { ChangeKind } from './kind';
import { edited } from './lastWrite';
import { describePhoto } from './photo';

const LISTS = { timeEntry: 'timeEntries', jobProduct: 'jobProducts', photo: 'photos' } as const;
export type RowEntity = keyof typeof LISTS;
export const ROW_ENTITIES = Object.keys(LISTS) as RowEntity[];

export interface Void {
  entity: RowEntity;
  entityId: string;
  op: 'delete';
  payload: { jobId: string };
}

/** The change that takes a row off a card, if the card has it. */
export function removalOf(card: JobCard, rowId: string): Void | undefined {
  const entity = ROW_ENTITIES.find((name) => card[LISTS[name]].some((row) => row.id === rowId));
  return entity && { entity, entityId: rowId, op: 'delete', payload: { jobId: card.id } };
}

function describeRow({ entity, entityId }: Void, card: JobCard | undefined, naming: Naming): string {
  const find = <T extends { id: string }>(rows: T[] = []): T | undefined =>
    rows.find((row) => row.id === entityId);
  const [entry, line, photo] = [find(card?.timeEntries), find(card?.jobProducts), find(card?.photos)];
  if (entry) return describeTime(entry);
  if (line) return describeLine(line, naming);
  if (photo) return describePhoto(photo).summary;
  return { timeEntry: 'a time entry', jobProduct: 'a product line', photo: 'a photo' }[entity];
}

/** Voids a row for good, even ahead of its arrival. */
export const removal: ChangeKind<Void> = {
  matches: (change) => change.op === 'delete' && ROW_ENTITIES.some((entity) => entity === change.entity),
  schema: object({ jobId: id }),
  protocol: () => 1,
  references: ({ entity }) => ({ row: entity }),
  office: true,
  problem: (_state, { entity }, { actor }) =>
    actor === 'office' && entity === 'photo' ? 'A photo is removed on the phone only.' : undefined,
  merge({ card }, { entity, entityId }, _context, log) {
    if (card.voidedIds.includes(entityId)) return {};
    return edited(card, log, {
      [LISTS[entity]]: card[LISTS[entity]].filter((row) => row.id !== entityId),
      voidedIds: [...card.voidedIds, entityId],
    });
  },
  replaces: nothing,
  describe: (change, card, naming) => ({ summary: `Removed: ${describeRow(change, card, naming)}` }),
};
