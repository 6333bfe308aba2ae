import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { inviteSchema, userPatchSchema, type Role, type User } from '@jobcard/domain';
import { SelectInput, TextInput } from '../../forms/fields';
import { FormDialog } from '../../forms/FormDialog';
import { useOfficeForm } from '../../forms/useOfficeForm';
import { useToast } from '../../hooks/useToast';
import { useInviteUserMutation, useUpdateUserMutation } from '../../store/usersApi';
import { LinkDialog, type PasswordLink } from './LinkDialog';

export const ROLE_LABELS: Record<Role, string> = { employee: 'Employee', manager: 'Manager', admin: 'Admin' };

const ROLE_MEANINGS: Record<Role, string> = {
  employee: 'Does jobs in the phone app, and sees only their own.',
  manager: 'Runs jobs, clients, stock, forms and reports in the office.',
  admin: 'A manager who also looks after the company, users and billing.',
};

function RoleInput(): ReactElement {
  const role = useWatch({ name: 'role' }) as Role;
  return <SelectInput name="role" label="Role" options={ROLE_LABELS} helperText={ROLE_MEANINGS[role]} />;
}

export function InviteDialog({ onClose }: { onClose: () => void }): ReactElement {
  const [invite] = useInviteUserMutation();
  const [link, setLink] = useState<PasswordLink>();
  const form = useOfficeForm({
    initial: { fullName: '', email: '', role: 'employee' },
    schema: inviteSchema,
    save: ({ input, id }) => invite({ ...input, id }).unwrap(),
    onSaved: ({ user, inviteToken }) => setLink({ user, token: inviteToken }),
  });
  if (link) return <LinkDialog {...link} onClose={onClose} />;
  return (
    <FormDialog title="Invite a user" form={form} submitLabel="Create invitation" onClose={onClose}>
      <TextInput name="fullName" label="Full name" autoFocus />
      <TextInput name="email" label="E-mail" inputMode="email" helperText="They sign in with this address." />
      <RoleInput />
    </FormDialog>
  );
}

export function EditUserDialog({ user, onClose }: { user: User; onClose: () => void }): ReactElement {
  const [update] = useUpdateUserMutation();
  const toast = useToast();
  const form = useOfficeForm({
    initial: { fullName: user.fullName, role: user.role },
    schema: userPatchSchema,
    save: ({ changed }) => update({ ...changed, id: user.id }).unwrap(),
    onSaved() {
      toast.show('User saved');
      onClose();
    },
  });
  return (
    <FormDialog title="Edit user" form={form} onClose={onClose}>
      <TextInput name="fullName" label="Full name" autoFocus />
      <RoleInput />
    </FormDialog>
  );
}
