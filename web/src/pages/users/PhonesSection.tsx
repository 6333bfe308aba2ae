import { Box, Button, Stack, Typography } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { formatMoment, PALETTE, type PhoneListItem } from '@jobcard/domain';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { Column } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { PagedTable } from '../../components/PagedTable';
import { Pill } from '../../components/Pill';
import { TwoLines } from '../../components/TwoLines';
import { usePaging } from '../../hooks/usePaging';
import { useToast } from '../../hooks/useToast';
import { LIVE } from '../../store/api';
import { usePhonesQuery, useSignOutPhoneMutation } from '../../store/phonesApi';
import { Age } from './Age';
import { outboxInWords } from './phoneWords';

function LastHeard({ phone }: { phone: PhoneListItem }): ReactElement {
  return (
    <Stack direction="row" spacing={1} sx={{ alignItems: 'center' }}>
      <Age at={phone.lastHeardAt} />
      {phone.quiet && <Pill label="Quiet" colour={PALETTE.warning} />}
    </Stack>
  );
}

export function PhonesSection(): ReactElement {
  const paging = usePaging();
  const query = usePhonesQuery({ after: paging.after }, LIVE);
  const [signOut] = useSignOutPhoneMutation();
  const [chosen, setChosen] = useState<PhoneListItem>();
  const toast = useToast();

  async function confirm({ id }: PhoneListItem): Promise<void> {
    await signOut(id).unwrap();
    toast.show('Phone signed out');
  }

  const columns: Column<PhoneListItem>[] = [
    {
      heading: 'Phone',
      cell: ({ userName, version }) => (
        <TwoLines first={userName} second={version ? `App version ${version}` : 'App version not reported'} />
      ),
    },
    { heading: 'Last heard', tight: true, cell: (phone) => <LastHeard phone={phone} /> },
    { heading: 'Outbox then', cell: outboxInWords },
    { heading: 'Open jobs', align: 'right', cell: (phone) => phone.openJobs },
    {
      heading: 'Actions',
      align: 'right',
      cell: (phone) => (
        <Button
          aria-label={`Sign out the phone of ${phone.userName}`}
          sx={{ my: -1 }}
          onClick={() => setChosen(phone)}
        >
          Sign out
        </Button>
      ),
    },
  ];

  return (
    <>
      <Box sx={{ mt: 2 }}>
        <Typography variant="h2">Phones</Typography>
        <Typography variant="body2" color="textSecondary">
          Work captured since a phone was last heard is on that phone alone.
        </Typography>
      </Box>
      <PagedTable
        label="Phones"
        query={query}
        paging={paging}
        columns={columns}
        highlighted={(phone) => phone.quiet}
        empty={
          <EmptyState title="No phones yet">
            A phone is listed once someone signs in to the app on it.
          </EmptyState>
        }
      />
      {chosen && (
        <ConfirmDialog
          danger
          title={`Sign out the phone of ${chosen.userName}?`}
          confirmLabel="Sign out"
          onConfirm={() => confirm(chosen)}
          onClose={() => setChosen(undefined)}
        >
          It was last heard {formatMoment(chosen.lastHeardAt)}, and will no longer sync. Work that it has not
          sent stays on it, and arrives if they sign in on it again.
        </ConfirmDialog>
      )}
    </>
  );
}
