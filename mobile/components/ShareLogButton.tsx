import type { ReactElement } from 'react';
import { readFaultReport } from '../store/faultsSlice';
import { useAppDispatch } from '../store/hooks';
import { shareText } from '../utils/shareText';
import { toast } from '../utils/toast';
import { ActionButton } from './ActionButton';

export function ShareLogButton(): ReactElement {
  const dispatch = useAppDispatch();
  const share = (): void =>
    void shareText(dispatch(readFaultReport())).catch(() => toast('danger', 'The log could not be shared.'));
  return (
    <ActionButton label="Share the fault log" icon="share-variant-outline" mode="outlined" onPress={share} />
  );
}
