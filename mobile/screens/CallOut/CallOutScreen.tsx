import { CALL_OUT_TEXT } from '@jobcard/domain';
import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { object } from 'yup';
import { ActionButton } from '../../components/ActionButton';
import { DraftNotice } from '../../components/DraftNotice';
import { Heading } from '../../components/Heading';
import { Page } from '../../components/Page';
import { SaveFooter } from '../../components/SaveFooter';
import { FormText } from '../../components/TextField';
import { shared } from '../../constants/sharedStyles';
import { useDraftForm } from '../../hooks/useDraftForm';
import { newId } from '../../services/platform/ids';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { capture, selectKnownClients } from '../../store/jobsSlice';
import type { ScreenProps } from '../../types/routes';
import { DRAFT_KEYS } from '../../utils/draftKeys';
import { ClientPicker } from './ClientPicker';
import { FormChoice } from './FormChoice';

type Values = {
  id: string;
  /** Empty for a client who is typed. */
  clientId: string;
  name: string;
  address: string;
  description: string;
  templateIds: string[];
};

const NO_CLIENT = { clientId: '', name: '', address: '' };
const SECTION = [shared.card, shared.padded, shared.stack];

const schema = object(CALL_OUT_TEXT);

export function CallOutScreen({ navigation }: ScreenProps<'CallOut'>): ReactElement {
  const dispatch = useAppDispatch();
  const jobs = useAppSelector((state) => state.jobs);
  const clients = useAppSelector(selectKnownClients);
  const { form, busy, error, change, submit, discardDraft } = useDraftForm<Values>({
    draftKey: DRAFT_KEYS.callOut,
    schema,
    isObsolete: ({ id }) => jobs.some((job) => job.id === id),
    initial: () => ({ id: newId(), ...NO_CLIENT, description: '', templateIds: [] }),
  });
  const { control } = form;
  const values = useWatch({ control }) as Values;
  const [picking, setPicking] = useState(false);
  usePreventRemove(picking, () => setPicking(false));

  function picked(client: Partial<Values>): void {
    change(client);
    setPicking(false);
  }

  const save = ({ clientId, name, address, ...job }: Values): Promise<void> =>
    dispatch(capture('openCallOut', { ...job, client: { id: clientId || newId(), name, address } }));
  const openCard = (): void => navigation.replace('JobCard', { jobId: values.id });

  if (picking) {
    return (
      <ClientPicker
        clients={clients}
        onChoose={({ id, name, address }) => picked({ clientId: id, name, address })}
        onTypeClient={(name) =>
          picked(values.clientId ? { ...NO_CLIENT, name } : { name: values.name || name })
        }
      />
    );
  }
  return (
    <Page
      footer={
        <SaveFooter
          label="Open the job card"
          busy={busy}
          error={error}
          onPress={() => submit(save, openCard)}
        />
      }
    >
      <Heading title="New call-out" detail="It gets its number when it reaches the office" />
      <DraftNotice onDiscard={discardDraft} />
      {values.clientId ? (
        <View style={[shared.card, shared.padded, shared.row]}>
          <View style={shared.fill}>
            <Text variant="titleMedium">{values.name}</Text>
            <Text variant="bodyMedium" style={shared.muted}>
              {values.address}
            </Text>
          </View>
          <ActionButton
            label="Change"
            spoken="Change the client"
            mode="text"
            compact
            onPress={() => setPicking(true)}
          />
        </View>
      ) : (
        <View style={SECTION}>
          {clients.length > 0 && (
            <ActionButton
              label="Choose a known client"
              icon="account-search-outline"
              mode="outlined"
              onPress={() => setPicking(true)}
            />
          )}
          <FormText
            control={control}
            name="name"
            label="Client name"
            autoCapitalize="words"
            autoCorrect={false}
            autoComplete="off"
          />
          <FormText
            control={control}
            name="address"
            label="Address"
            autoCapitalize="words"
            autoComplete="off"
            multiline
          />
        </View>
      )}
      <View style={SECTION}>
        <FormText control={control} name="description" label="What is the work?" multiline />
        <FormChoice chosen={values.templateIds} onChange={(templateIds) => change({ templateIds })} />
      </View>
    </Page>
  );
}
