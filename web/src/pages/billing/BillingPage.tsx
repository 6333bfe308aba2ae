import { Alert, Button, Stack, Typography } from '@mui/material';
import { useState, type ReactElement } from 'react';
import { formatMoment, PALETTE, purchaseSchema, type Plan, type SubscriptionStatus } from '@jobcard/domain';
import { DataTable, type Column } from '../../components/DataTable';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Pill } from '../../components/Pill';
import { Section } from '../../components/Section';
import { SelectInput } from '../../forms/fields';
import { FormDialog } from '../../forms/FormDialog';
import { useOfficeForm } from '../../forms/useOfficeForm';
import { useMe } from '../../hooks/useMe';
import { useNow } from '../../hooks/useNow';
import { useToast } from '../../hooks/useToast';
import { useBillingQuery, usePurchaseMutation, type Purchase } from '../../store/companyApi';
import { dayOf, subscriptionInWords } from './subscriptionInWords';

const PLAN_LABELS: Record<Plan, string> = { monthly: 'Monthly', yearly: 'Yearly' };
const NO_CHARGE = 'No card is charged. Paying here records the purchase and extends your subscription.';

const STATUS_PILLS: Record<SubscriptionStatus, { label: string; colour?: string }> = {
  trial: { label: 'Trial' },
  active: { label: 'Active', colour: PALETTE.success },
  past_due: { label: 'Past due', colour: PALETTE.warning },
  expired: { label: 'Expired', colour: PALETTE.danger },
};

const COLUMNS: Column<Purchase>[] = [
  { heading: 'Date', cell: (purchase) => formatMoment(purchase.at) },
  { heading: 'Plan', cell: (purchase) => PLAN_LABELS[purchase.plan] },
  { heading: 'Paid until', align: 'right', cell: (purchase) => dayOf(purchase.paidUntil) },
];

function PurchaseDialog({ onClose }: { onClose: () => void }): ReactElement {
  const [purchase] = usePurchaseMutation();
  const toast = useToast();
  const form = useOfficeForm({
    initial: { plan: 'monthly' },
    schema: purchaseSchema,
    save: ({ input, id }) => purchase({ ...input, id }).unwrap(),
    onSaved() {
      toast.show('Subscription extended');
      onClose();
    },
  });
  return (
    <FormDialog title="Pay or renew" form={form} submitLabel="Extend subscription" onClose={onClose}>
      <SelectInput
        name="plan"
        label="Plan"
        options={PLAN_LABELS}
        autoFocus
        helperText="It is added to the time that you have left."
      />
      <Alert severity="info" role="note">
        {NO_CHARGE}
      </Alert>
    </FormDialog>
  );
}

export function BillingPage(): ReactElement {
  const isAdmin = useMe().user.role === 'admin';
  const query = useBillingQuery();
  const now = useNow();
  const [paying, setPaying] = useState(false);
  return (
    <Page title="Billing">
      <Loaded query={query}>
        {({ subscription, purchases }) => (
          <Stack spacing={2} sx={{ maxWidth: 760 }}>
            <Section
              title="Subscription"
              action={
                <Stack sx={{ mr: 1 }}>
                  <Pill {...STATUS_PILLS[subscription.subscriptionStatus]} />
                </Stack>
              }
            >
              <Stack spacing={2} sx={{ alignItems: 'start' }}>
                <Typography>{subscriptionInWords(subscription, now)}</Typography>
                {isAdmin && (
                  <Button variant="contained" onClick={() => setPaying(true)}>
                    Pay or renew
                  </Button>
                )}
                <Typography variant="body2" color="textSecondary">
                  {isAdmin ? NO_CHARGE : 'Ask an admin of your company to pay or renew.'}
                </Typography>
              </Stack>
            </Section>
            {purchases.length > 0 && (
              <Section title="Purchases" flush>
                <DataTable label="Purchases" columns={COLUMNS} rows={purchases} />
              </Section>
            )}
          </Stack>
        )}
      </Loaded>
      {paying && <PurchaseDialog onClose={() => setPaying(false)} />}
    </Page>
  );
}
