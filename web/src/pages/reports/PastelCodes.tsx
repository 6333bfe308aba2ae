import { Alert, Button, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { countOf, pastelCodeProblem, pastelCodeSchema, type UncodedClient } from '@jobcard/domain';
import { ProblemAlert } from '../../components/ProblemAlert';
import { TextInput } from '../../forms/fields';
import { Form } from '../../forms/Form';
import { useOfficeForm } from '../../forms/useOfficeForm';
import { useUpdateClientMutation } from '../../store/clientsApi';
import { useSharedCodeQuestion } from '../clients/useSharedCodeQuestion';

const AT_ONCE = 10;

function CodeForm({ client }: { client: UncodedClient }): ReactElement {
  const [updateClient] = useUpdateClientMutation();
  const sharedCode = useSharedCodeQuestion();
  const form = useOfficeForm({
    schema: pastelCodeSchema,
    initial: { accountCode: client.accountCode ?? '' },
    async save({ input }) {
      await sharedCode.ask(input.accountCode, client.id);
      return updateClient({ ...input, id: client.id }).unwrap();
    },
  });
  return (
    <Form form={form} spacing={1}>
      <Stack
        role="group"
        aria-label={client.name}
        direction="row"
        spacing={1}
        sx={{ alignItems: 'start', flexWrap: { xs: 'wrap', sm: 'nowrap' } }}
      >
        <Typography variant="body2" sx={{ flex: '0 1 280px', pt: 1.25, overflowWrap: 'anywhere' }}>
          {client.name}
        </Typography>
        <TextInput
          name="accountCode"
          label="Pastel code"
          size="small"
          helperText={client.accountCode && pastelCodeProblem(client.accountCode)}
          sx={{ flex: '0 0 200px' }}
        />
        <Button type="submit" variant="outlined" loading={form.saving}>
          Save
        </Button>
      </Stack>
      <ProblemAlert error={form.error} />
      {sharedCode.dialog}
    </Form>
  );
}

export function PastelCodes({ clients }: { clients: UncodedClient[] }): ReactElement {
  return (
    <>
      <Alert severity="warning">
        Before exporting, enter the Pastel customer code of {countOf(clients.length, 'client')}.
        {clients.length > AT_ONCE && ' More appear as you save these.'}
      </Alert>
      {clients.slice(0, AT_ONCE).map((client) => (
        <CodeForm key={client.id} client={client} />
      ))}
    </>
  );
}
