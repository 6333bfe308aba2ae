import EditOutlined from '@mui/icons-material/EditOutlined';
import KeyOutlined from '@mui/icons-material/KeyOutlined';
import { Button } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { PALETTE, type UserListItem } from '@jobcard/domain';
import { AddButton } from '../../components/AddButton';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { Column } from '../../components/DataTable';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/PagedTable';
import { Pill } from '../../components/Pill';
import { RowButton } from '../../components/RowButton';
import { TwoLines } from '../../components/TwoLines';
import { useEditGate } from '../../hooks/useEditGate';
import { usePaging } from '../../hooks/usePaging';
import { useToast } from '../../hooks/useToast';
import { LIVE } from '../../store/api';
import { useUpdateUserMutation, useUsersQuery, useWithdrawInvitationMutation } from '../../store/usersApi';
import { Age } from './Age';
import { LinkDialog } from './LinkDialog';
import { PhonesSection } from './PhonesSection';
import { UnsentWorkWarning } from './phoneWarnings';
import { usePasswordLink, type PasswordLink } from './usePasswordLink';
import { EditUserDialog, InviteDialog, ROLE_LABELS } from './userDialogs';

type Task =
  | { kind: 'invite' }
  | { kind: 'edit' | 'deactivate' | 'withdraw'; user: UserListItem }
  | ({ kind: 'link' } & PasswordLink);

function UserStatus({ user }: { user: UserListItem }): ReactElement {
  if (!user.active) return <Pill label="Deactivated" />;
  return user.hasPassword ? (
    <Pill label="Active" colour={PALETTE.success} />
  ) : (
    <Pill label="Invited" colour={PALETTE.warning} />
  );
}

export function UsersPage(): ReactElement {
  const paging = usePaging();
  const query = useUsersQuery({ after: paging.after }, LIVE);
  const [update] = useUpdateUserMutation();
  const [withdraw] = useWithdrawInvitationMutation();
  const [linkFor, makingLink] = usePasswordLink();
  const [task, setTask] = useState<Task>();
  const gate = useEditGate();
  const toast = useToast();
  const close = (): void => setTask(undefined);
  const showLink = (link: PasswordLink): void => setTask({ kind: 'link', ...link });

  async function withdrawInvitation({ id }: UserListItem): Promise<void> {
    await withdraw(id).unwrap();
    toast.show('Invitation withdrawn');
  }

  async function setActive({ id }: UserListItem, active: boolean): Promise<void> {
    await update({ id, active }).unwrap();
    toast.show(active ? 'User reactivated' : 'User deactivated');
  }

  function accessAction(user: UserListItem): { label: string; run: () => void } {
    if (!user.active) return { label: 'Reactivate', run: () => void toast.report(setActive(user, true)) };
    return user.hasPassword
      ? { label: 'Deactivate', run: () => setTask({ kind: 'deactivate', user }) }
      : { label: 'Withdraw', run: () => setTask({ kind: 'withdraw', user }) };
  }

  function actions(user: UserListItem): ReactElement {
    const { label, run } = accessAction(user);
    const link = user.hasPassword ? 'Password reset link' : 'New invitation link';
    return (
      <>
        <Button aria-label={`${label} ${user.fullName}`} sx={{ my: -1 }} onClick={run}>
          {label}
        </Button>
        <RowButton
          action={`${link} for`}
          hint={link}
          subject={user.fullName}
          icon={<KeyOutlined />}
          disabled={!user.active}
          onClick={() => makingLink || void toast.report(linkFor(user).then(showLink))}
        />
        <RowButton
          action="Edit"
          subject={user.fullName}
          icon={<EditOutlined />}
          onClick={gate(() => setTask({ kind: 'edit', user }))}
        />
      </>
    );
  }

  const columns: Column<UserListItem>[] = [
    { heading: 'User', cell: (user) => <TwoLines first={user.fullName} second={user.email} /> },
    { heading: 'Role', tight: true, selfEvident: true, cell: (user) => ROLE_LABELS[user.role] },
    { heading: 'Status', tight: true, selfEvident: true, cell: (user) => <UserStatus user={user} /> },
    { heading: 'Last sync', tight: true, cell: ({ lastSyncAt: at }) => (at ? <Age at={at} /> : 'Never') },
    { heading: 'Actions', align: 'right', cell: actions },
  ];

  return (
    <Page
      title="Users"
      lead="Any active user can be given jobs and use the phone app."
      actions={<AddButton onClick={() => setTask({ kind: 'invite' })}>Invite a user</AddButton>}
    >
      <PagedTable label="Users" query={query} paging={paging} columns={columns} empty={null} />
      <PhonesSection />
      {task?.kind === 'invite' && <InviteDialog onClose={close} />}
      {task?.kind === 'edit' && <EditUserDialog user={task.user} onLink={showLink} onClose={close} />}
      {task?.kind === 'link' && <LinkDialog user={task.user} token={task.token} onClose={close} />}
      {task?.kind === 'deactivate' && (
        <ConfirmDialog
          danger
          title={`Deactivate ${task.user.fullName}?`}
          confirmLabel="Deactivate"
          warning={<UnsentWorkWarning userId={task.user.id} />}
          onConfirm={() => setActive(task.user, false)}
          onClose={close}
        >
          They can no longer sign in or sync. Work that their phone has not sent stays on it until you
          reactivate them.
        </ConfirmDialog>
      )}
      {task?.kind === 'withdraw' && (
        <ConfirmDialog
          danger
          title={`Withdraw the invitation of ${task.user.fullName}?`}
          confirmLabel="Withdraw"
          onConfirm={() => withdrawInvitation(task.user)}
          onClose={close}
        >
          Their link stops working, and {task.user.email} can be invited again.
        </ConfirmDialog>
      )}
    </Page>
  );
}
