import type { Change, SubscriptionStatus } from '@jobcard/domain';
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
  if (name.trim() === '') throw new Refusal("Enter the client's name.", 'name');
  if (address.trim() === '') throw new Refusal('Enter the address.', 'address');
  if (description.trim() === '') throw new Refusal('Describe the work.', 'description');
  const payload = {
    jobId: id,
    description,
    openedAt: clock.stamp(),
    client: { id: client.id, name, address },
    templateIds,
  };
  return { entity: 'callOut', entityId: id, op: 'upsert', payload };
}
