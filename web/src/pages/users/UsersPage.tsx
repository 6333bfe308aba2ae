import EditOutlined from '@mui/icons-material/EditOutlined';
import KeyOutlined from '@mui/icons-material/KeyOutlined';
import { Button } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { formatAge, formatMoment, PALETTE, type UserListItem } from '@jobcard/domain';
import { AddButton } from '../../components/AddButton';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { Column } from '../../components/DataTable';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/PagedTable';
import { Pill } from '../../components/Pill';
import { RowButton } from '../../components/RowButton';
import { TwoLines } from '../../components/TwoLines';
import { useEditGate } from '../../hooks/useEditGate';
import { useNow } from '../../hooks/useNow';
import { usePaging } from '../../hooks/usePaging';
import { useToast } from '../../hooks/useToast';
import { LIVE } from '../../store/api';
import { useMakeResetLinkMutation, useUpdateUserMutation, useUsersQuery } from '../../store/usersApi';
import { LinkDialog, type PasswordLink } from './LinkDialog';
import { EditUserDialog, InviteDialog, ROLE_LABELS } from './userDialogs';

type Task =
  | { kind: 'invite' }
  | { kind: 'edit' | 'deactivate'; user: UserListItem }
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
  const [makeLink, { isLoading: makingLink }] = useMakeResetLinkMutation();
  const [task, setTask] = useState<Task>();
  const now = useNow();
  const gate = useEditGate();
  const toast = useToast();
  const close = (): void => setTask(undefined);

  async function showLink(user: UserListItem): Promise<void> {
    const { resetToken } = await makeLink(user.id).unwrap();
    setTask({ kind: 'link', user, token: resetToken });
  }

  async function setActive({ id }: UserListItem, active: boolean): Promise<void> {
    await update({ id, active }).unwrap();
    toast.show(active ? 'User reactivated' : 'User deactivated');
  }

  function actions(user: UserListItem): ReactElement {
    const toggle = user.active ? 'Deactivate' : 'Reactivate';
    const link = user.hasPassword ? 'Password reset link' : 'New invitation link';
    return (
      <>
        <Button
          aria-label={`${toggle} ${user.fullName}`}
          sx={{ my: -1 }}
          onClick={() =>
            user.active ? setTask({ kind: 'deactivate', user }) : void toast.report(setActive(user, true))
          }
        >
          {toggle}
        </Button>
        <RowButton
          action={`${link} for`}
          hint={link}
          subject={user.fullName}
          icon={<KeyOutlined />}
          disabled={!user.active}
          onClick={() => makingLink || void toast.report(showLink(user))}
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
    { heading: 'Role', tight: true, cell: (user) => ROLE_LABELS[user.role] },
    { heading: 'Status', tight: true, cell: (user) => <UserStatus user={user} /> },
    {
      heading: 'Last sync',
      tight: true,
      cell: ({ lastSyncAt: at }) =>
        at ? (
          <time dateTime={at} title={formatMoment(at)}>
            {formatAge(at, now)}
          </time>
        ) : (
          'Never'
        ),
    },
    { heading: 'Actions', align: 'right', cell: actions },
  ];

  return (
    <Page
      title="Users"
      lead="Any active user can be given jobs and use the phone app."
      actions={<AddButton onClick={() => setTask({ kind: 'invite' })}>Invite a user</AddButton>}
    >
      <PagedTable label="Users" query={query} paging={paging} columns={columns} empty={null} />
      {task?.kind === 'invite' && <InviteDialog onClose={close} />}
      {task?.kind === 'edit' && <EditUserDialog user={task.user} onClose={close} />}
      {task?.kind === 'link' && <LinkDialog user={task.user} token={task.token} onClose={close} />}
      {task?.kind === 'deactivate' && (
        <ConfirmDialog
          danger
          title={`Deactivate ${task.user.fullName}?`}
          confirmLabel="Deactivate"
          onConfirm={() => setActive(task.user, false)}
          onClose={close}
        >
          They can no longer sign in or sync. Work that their phone has not sent stays on it until you
          reactivate them.
        </ConfirmDialog>
      )}
    </Page>
  );
}
