import { useRef } from 'react';
import { v4 as uuid } from 'uuid';
import type { Payloads } from '@jobcard/domain';
import { useToast } from '../../hooks/useToast';
import { useCorrectJobMutation } from '../../store/jobsApi';
import { mayHaveArrived } from '../../store/requestError';
import { correction, type LineEntity, type SentRow } from './correction';

/** Adds a row to a completed card, in place of `replacedId` if there is one. */
export function useCorrection<Entity extends LineEntity>(
  entity: Entity,
  replacedId: string | undefined,
): (payload: Payloads[Entity]) => Promise<void> {
  const [correct] = useCorrectJobMutation();
  const inDoubt = useRef<SentRow<Entity>[]>([]);
  const toast = useToast();
  return async (payload) => {
    const last = inDoubt.current.at(-1);
    const row =
      last && JSON.stringify(last.payload) === JSON.stringify(payload) ? last : { id: uuid(), payload };
    const replacedIds = [...(replacedId ? [replacedId] : []), ...inDoubt.current.map(({ id }) => id)];
    try {
      await correct({ id: payload.jobId, changes: correction(entity, row, replacedIds) }).unwrap();
    } catch (thrown) {
      if (row !== last && mayHaveArrived(thrown)) inDoubt.current.push(row);
      throw thrown;
    }
    toast.show('Card corrected');
  };
}
