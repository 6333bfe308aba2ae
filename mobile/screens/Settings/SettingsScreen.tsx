import { countOf } from '@jobcard/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { ActionButton } from '../../components/ActionButton';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Fact } from '../../components/Fact';
import { Heading, SectionTitle } from '../../components/Heading';
import { Page } from '../../components/Page';
import { SyncSummary } from '../../components/SyncSummary';
import { shared } from '../../constants/sharedStyles';
import { useSyncRequest } from '../../hooks/useSyncRequest';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectAccount, signOut } from '../../store/sessionSlice';
import { DataUse } from './DataUse';
import { FaultLog } from './FaultLog';

const SECTION = [shared.card, shared.padded, shared.stack];

function SignOutDialog({ onClose }: { onClose(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const waiting = useAppSelector((state) => state.sync.waiting);
  const unsent = waiting > 0;
  return (
    <ConfirmDialog
      title={unsent ? `${countOf(waiting, 'change')} not sent yet` : 'Sign out?'}
      message={
        unsent
          ? 'Your unsent work stays on this phone. It reaches the office only after you sign in here again, which needs a connection.'
          : 'Signing in again needs a connection.'
      }
      confirm={unsent ? 'Sign out anyway' : 'Sign out'}
      cancel="Stay signed in"
      destructive={unsent}
      onConfirm={() => dispatch(signOut())}
      onClose={onClose}
    />
  );
}

export function SettingsScreen(): ReactElement | null {
  const account = useAppSelector(selectAccount);
  const { syncing, sync } = useSyncRequest();
  const [signingOut, setSigningOut] = useState(false);
  if (!account) return null;
  const { user, company, serverUrl } = account;
  return (
    <Page>
      <Heading title="Settings" />
      <View style={SECTION}>
        <SectionTitle>Sync</SectionTitle>
        <SyncSummary />
        <ActionButton label="Sync now" icon="sync" busy={syncing} onPress={sync} />
      </View>
      <View style={SECTION}>
        <SectionTitle>Data</SectionTitle>
        <DataUse />
      </View>
      <View style={SECTION}>
        <SectionTitle>Account</SectionTitle>
        <Fact label="Name" value={user.fullName} />
        <Fact label="E-mail" value={user.email} />
        <Fact label="Company" value={company.name} />
        <Fact label="Server" value={serverUrl} />
        <ActionButton label="Sign out" icon="logout" mode="outlined" onPress={() => setSigningOut(true)} />
      </View>
      <View style={SECTION}>
        <SectionTitle>Fault log</SectionTitle>
        <FaultLog />
      </View>
      <View style={SECTION}>
        <SectionTitle>What this app collects</SectionTitle>
        <Text variant="bodyMedium">
          It records your location when you start and complete a job, the photos that you add, and the
          client&apos;s contact details and signature. They go only to your company, as proof of the work and
          to invoice it.
        </Text>
      </View>
      {signingOut && <SignOutDialog onClose={() => setSigningOut(false)} />}
    </Page>
  );
}
