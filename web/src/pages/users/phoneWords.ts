import { countOf, type PhoneListItem } from '@jobcard/domain';

export const hadUnsentWork = ({ waiting, failed }: PhoneListItem): boolean => Boolean(waiting || failed);

/** What a phone had in its outbox when it was last heard. */
export function outboxInWords({ waiting, failed }: PhoneListItem): string {
  const parts = [
    waiting ? `${countOf(waiting, 'change')} waiting` : [],
    failed ? `${countOf(failed, 'change')} failed` : [],
  ].flat();
  return parts.join(' and ') || (waiting === null ? 'Not reported' : 'Nothing waiting');
}
