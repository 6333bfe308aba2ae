import type { ReactElement } from 'react';
import { clientSchema, localPhone, type Client } from '@jobcard/domain';
import { TextInput } from '../../forms/fields';
import { FieldRow } from '../../forms/Form';
import { FormDialog } from '../../forms/FormDialog';
import { saveRecord } from '../../forms/saveRecord';
import { useOfficeForm } from '../../forms/useOfficeForm';
import { useToast } from '../../hooks/useToast';
import { useCreateClientMutation, useUpdateClientMutation } from '../../store/clientsApi';
import { useSharedCodeQuestion } from './useSharedCodeQuestion';

interface Props {
  client?: Client;
  nested?: boolean;
  onSaved?: (client: Client) => void;
  onClose: () => void;
}

export function ClientDialog({ client, nested, onSaved, onClose }: Props): ReactElement {
  const [create] = useCreateClientMutation();
  const [update] = useUpdateClientMutation();
  const toast = useToast();
  const sharedCode = useSharedCodeQuestion();
  const form = useOfficeForm({
    initial: {
      name: client?.name ?? '',
      address: client?.address ?? '',
      contactName: client?.contactName ?? '',
      phone: localPhone(client?.phone),
      email: client?.email ?? '',
      accountCode: client?.accountCode ?? '',
    },
    schema: clientSchema,
    async save(submission) {
      await sharedCode.ask(submission.changed.accountCode, client?.id ?? submission.id);
      return saveRecord(client, create, update)(submission);
    },
    onSaved(saved: Client) {
      toast.show('Client saved');
      onSaved?.(saved);
      onClose();
    },
  });
  return (
    <FormDialog title={client ? 'Edit client' : 'New client'} form={form} nested={nested} onClose={onClose}>
      <TextInput name="name" label="Client name" autoFocus />
      <TextInput name="address" label="Address" multiline minRows={2} maxRows={6} />
      <FieldRow>
        <TextInput name="contactName" label="Contact name (optional)" />
        <TextInput name="phone" label="Phone (optional)" inputMode="tel" />
      </FieldRow>
      <FieldRow>
        <TextInput name="email" label="E-mail (optional)" inputMode="email" />
        <TextInput
          name="accountCode"
          label="Account code (optional)"
          helperText="As in your accounting package."
        />
      </FieldRow>
      {sharedCode.dialog}
    </FormDialog>
  );
}
