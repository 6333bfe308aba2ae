import type { Change, Payloads, Upsert } from '@jobcard/domain';

export type LineEntity = 'timeEntry' | 'jobProduct';

/** A row that was sent to the server, whether or not a reply came. */
export interface SentRow<Entity extends LineEntity = LineEntity> {
  id: string;
  payload: Payloads[Entity];
}

export const voidOf = (entity: LineEntity, entityId: string, jobId: string): Change => ({
  entity,
  entityId,
  op: 'delete',
  payload: { jobId },
});

/**
 * A row's first values stand, so a correction voids the old row and adds a new one. Earlier tries
 * that may have arrived are voided too, which leaves one row however many replies were lost.
 */
export function correction<Entity extends LineEntity>(
  entity: Entity,
  row: SentRow<Entity>,
  replacedIds: string[],
): Change[] {
  const upsert = { entity, entityId: row.id, op: 'upsert', payload: row.payload } as Upsert;
  return [
    ...replacedIds.filter((id) => id !== row.id).map((id) => voidOf(entity, id, row.payload.jobId)),
    upsert,
  ];
}
