import { useRef } from 'react';
import { v4 as uuid } from 'uuid';
import type { Change, Upsert } from '@jobcard/domain';
import { useToast } from '../../hooks/useToast';
import { useCorrectJobMutation, useLazyJobQuery } from '../../store/jobApi';
import { mayHaveArrived } from '../../store/requestError';

type LineEntity = 'timeEntry' | 'jobProduct';
type Row = Upsert<LineEntity>;

/**
 * Adds a row to a card, in place of `replacedId` if there is one. A row's first values stand, so the old
 * row is voided. So are earlier tries that may have arrived, which leaves one row however many replies were lost.
 */
export function useCorrection<Entity extends LineEntity>(
  entity: Entity,
  replacedId: string | undefined,
): (payload: Upsert<Entity>['payload']) => Promise<void> {
  const [correct] = useCorrectJobMutation();
  const [fetchJob] = useLazyJobQuery();
  const inDoubt = useRef<Row[]>([]);
  const toast = useToast();

  async function idsToVoid(jobId: string): Promise<string[]> {
    const triedIds = inDoubt.current.map(({ entityId }) => entityId);
    const ids = replacedId ? [replacedId, ...triedIds] : triedIds;
    if (triedIds.length === 0) return ids;
    // The server takes a second void of a row for someone else's correction, so this form must not repeat its own.
    const { timeEntries, jobProducts, voidedIds } = await fetchJob(jobId).unwrap();
    const triedRowStands = [...timeEntries, ...jobProducts].some(({ id }) => triedIds.includes(id));
    return triedRowStands ? ids.filter((id) => !voidedIds.includes(id)) : ids;
  }

  return async (payload) => {
    const { jobId } = payload as Row['payload'];
    const last = inDoubt.current.at(-1);
    const isRepeat = last && JSON.stringify(last.payload) === JSON.stringify(payload);
    const row = isRepeat ? last : ({ entity, entityId: uuid(), op: 'upsert', payload } as Row);
    const voids = (await idsToVoid(jobId))
      .filter((id) => id !== row.entityId)
      .map((entityId): Change => ({ entity, entityId, op: 'delete', payload: { jobId } }));
    try {
      await correct({ id: jobId, changes: [...voids, row] }).unwrap();
    } catch (thrown) {
      if (!isRepeat && mayHaveArrived(thrown)) inDoubt.current.push(row);
      throw thrown;
    }
    toast.show(replacedId ? 'Card corrected' : 'Added to the card');
  };
}
