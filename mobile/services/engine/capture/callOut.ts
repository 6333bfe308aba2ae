import { CALL_OUT_TEXT, check, type Change, type SubscriptionStatus } from '@jobcard/domain';
import { object } from 'yup';
import type { CallOutInput } from '../../../types/capture';
import { Refusal } from '../refusal';
import type { Workspace } from '../workspace';
import { checkSubscription } from './progress';

export function callOut(
  { clock }: Workspace,
  { id, description, client, templateIds }: CallOutInput,
  subscription: SubscriptionStatus,
): Change {
  checkSubscription(subscription);
  const { name, address } = client;
  const typed = check(object(CALL_OUT_TEXT), { name, address, description });
  if (!typed.ok) throw new Refusal(typed.message, Object.keys(typed.fields).at(-1));
  const payload = {
    jobId: id,
    description,
    openedAt: clock.stamp(),
    client: { id: client.id, name, address },
    templateIds,
  };
  return { entity: 'callOut', entityId: id, op: 'upsert', payload };
}
