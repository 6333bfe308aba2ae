import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { inviteSchema, userPatchSchema, type Role, type UserListItem } from '@jobcard/domain';
import { SelectInput, TextInput } from '../../forms/fields';
import { FormDialog } from '../../forms/FormDialog';
import { useOfficeForm } from '../../forms/useOfficeForm';
import { useToast } from '../../hooks/useToast';
import { wasSavedEarlier } from '../../store/requestError';
import { useInviteUserMutation, useUpdateUserMutation } from '../../store/usersApi';
import { LinkDialog } from './LinkDialog';
import { usePasswordLink, type PasswordLink } from './usePasswordLink';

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
  const [link, setLink] = useState<PasswordLink>();
  const [invite] = useInviteUserMutation();
  const [update] = useUpdateUserMutation();
  const [linkFor] = usePasswordLink();
  const form = useOfficeForm({
    initial: { fullName: '', email: '', role: 'employee' },
    schema: inviteSchema,
    async save({ input, id }): Promise<PasswordLink> {
      try {
        const { user, inviteToken } = await invite({ ...input, id }).unwrap();
        return { user, token: inviteToken };
      } catch (thrown) {
        if (!wasSavedEarlier(thrown)) throw thrown;
        return linkFor(await update({ ...input, id }).unwrap());
      }
    },
    onSaved: setLink,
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

interface EditProps {
  user: UserListItem;
  /** Called in place of `onClose` when there is a new link to pass on. */
  onLink: (link: PasswordLink) => void;
  onClose: () => void;
}

export function EditUserDialog({ user, onLink, onClose }: EditProps): ReactElement {
  const [update] = useUpdateUserMutation();
  const [linkFor] = usePasswordLink();
  const toast = useToast();
  const form = useOfficeForm({
    initial: { fullName: user.fullName, email: user.email, role: user.role },
    schema: userPatchSchema,
    async save({ changed }) {
      const saved = await update({ ...changed, id: user.id }).unwrap();
      return saved.active && saved.email !== user.email ? linkFor(saved) : undefined;
    },
    onSaved(link) {
      if (link) return onLink(link);
      toast.show('User saved');
      onClose();
    },
  });
  return (
    <FormDialog title="Edit user" form={form} onClose={onClose}>
      <TextInput name="fullName" label="Full name" autoFocus />
      {!user.hasPassword && (
        <TextInput
          name="email"
          label="E-mail"
          inputMode="email"
          helperText="A new address gets a new link, and the old link stops working."
        />
      )}
      <RoleInput />
    </FormDialog>
  );
}
