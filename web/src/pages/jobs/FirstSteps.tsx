import CheckCircle from '@mui/icons-material/CheckCircle';
import RadioButtonUnchecked from '@mui/icons-material/RadioButtonUnchecked';
import { Button, List, ListItem, Stack } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { Section } from '../../components/Section';
import { TwoLines } from '../../components/TwoLines';
import { useEditGate } from '../../hooks/useEditGate';
import { useMe } from '../../hooks/useMe';
import { useClientsQuery } from '../../store/clientsApi';
import { useProductsQuery } from '../../store/stockApi';
import { useAllUsersQuery } from '../../store/usersApi';
import { ClientDialog } from '../clients/ClientDialog';
import { InviteDialog } from '../users/userDialogs';

/** Stands in for the board until the company has a job. */
export function FirstSteps({ onNewJob }: { onNewJob: () => void }): ReactElement {
  const { user, company } = useMe();
  const users = useAllUsersQuery().data;
  const clients = useClientsQuery({ limit: 1 }).data;
  const products = useProductsQuery({ limit: 1 }).data;
  const [adding, setAdding] = useState<'user' | 'client'>();
  const navigate = useNavigate();
  const gate = useEditGate();

  const steps = [
    {
      title: 'Set your hourly rate',
      why: 'Labour is billed at this rate. Your logo and colours are on the same page.',
      action: 'Open Company',
      done: company.hourlyRateCents > 0,
      adminOnly: true,
      begin: () => navigate('/company'),
    },
    {
      title: 'Invite a technician',
      why: 'They get a link that leads to the phone app. You can also give jobs to yourself.',
      action: 'Invite a user',
      done: Number(users?.length) > 1,
      adminOnly: true,
      begin: () => setAdding('user'),
    },
    {
      title: 'Add a client',
      why: 'A name and an address are enough. You can import a whole list under Clients.',
      action: 'Add a client',
      done: Boolean(clients?.items.length),
      begin: () => setAdding('client'),
    },
    {
      title: 'Add the products that you bill',
      why: 'Technicians pick from these, and stock drops when a job is completed.',
      action: 'Open Products',
      done: Boolean(products?.items.length),
      begin: () => navigate('/products'),
    },
    {
      title: 'Assign your first job',
      why: "It appears on the technician's phone, and comes back here signed.",
      action: 'Create a job',
      done: false,
      begin: onNewJob,
    },
  ].filter(({ adminOnly }) => !adminOnly || user.role === 'admin');

  return (
    <>
      <Section title="Get ready for your first job" flush>
        <List component="ol" disablePadding>
          {steps.map(({ title, why, action, done, begin }) => (
            <ListItem
              key={title}
              sx={{ flexWrap: 'wrap', gap: 2, py: 2, borderTop: 1, borderColor: 'divider' }}
            >
              {done ? (
                <CheckCircle color="success" titleAccess="Done" />
              ) : (
                <RadioButtonUnchecked color="action" />
              )}
              <Stack sx={{ flex: '1 1 200px' }}>
                <TwoLines first={title} second={why} />
              </Stack>
              <Button
                variant={done ? 'text' : 'outlined'}
                sx={{ minWidth: 140, ml: 'auto' }}
                onClick={gate(begin)}
              >
                {action}
              </Button>
            </ListItem>
          ))}
        </List>
      </Section>
      {adding === 'user' && <InviteDialog onClose={() => setAdding(undefined)} />}
      {adding === 'client' && <ClientDialog onClose={() => setAdding(undefined)} />}
    </>
  );
}
