import { countOf } from '@jobcard/domain';
import type { ReactElement } from 'react';
import { useSyncRequest } from '../hooks/useSyncRequest';
import { useAppSelector } from '../store/hooks';
import { sendPhotosNow } from '../store/syncSlice';
import { ActionButton } from './ActionButton';
import { Notice } from './Notice';

export function WaitingPhotosNotice(): ReactElement | null {
  const waiting = useAppSelector((state) => state.sync.photosAwaitingWifi);
  const { syncing, sync } = useSyncRequest(sendPhotosNow);
  if (!waiting) return null;
  return (
    <Notice
      tone="neutral"
      message={`${countOf(waiting, 'photo')} ${waiting === 1 ? 'is' : 'are'} waiting for Wi-Fi.`}
    >
      <ActionButton label="Send photos now" mode="outlined" busy={syncing} onPress={sync} />
    </Notice>
  );
}
