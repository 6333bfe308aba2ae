import { Button, Link } from '@mui/material';
import type { ReactElement } from 'react';
import { createSearchParams, Link as RouterLink } from 'react-router';
import { formatMoment, type StockAlert } from '@jobcard/domain';
import type { Column } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/PagedTable';
import { Pill } from '../../components/Pill';
import { TwoLines } from '../../components/TwoLines';
import { useEditGate } from '../../hooks/useEditGate';
import { usePaging } from '../../hooks/usePaging';
import { useToast } from '../../hooks/useToast';
import { LIVE } from '../../store/api';
import { useAcknowledgeAlertMutation, useAlertsQuery } from '../../store/stockApi';

function Acknowledge({ alert }: { alert: StockAlert }): ReactElement {
  const [acknowledge, { isLoading }] = useAcknowledgeAlertMutation();
  const gate = useEditGate();
  const toast = useToast();
  if (alert.acknowledgedAt) return <Pill label="Acknowledged" />;
  return (
    <Button
      variant="outlined"
      loading={isLoading}
      onClick={gate(() => toast.report(acknowledge(alert.id).unwrap()))}
    >
      Acknowledge
    </Button>
  );
}

const COLUMNS: Column<StockAlert>[] = [
  {
    heading: 'Product',
    cell: ({ productName, sku }) => (
      <TwoLines
        first={
          <Link component={RouterLink} to={`/products?${createSearchParams({ q: sku }).toString()}`}>
            {productName}
          </Link>
        }
        second={sku}
      />
    ),
  },
  { heading: 'Store', cell: (alert) => alert.storeName },
  {
    heading: 'On hand',
    align: 'right',
    cell: (alert) => (
      <TwoLines first={`${alert.quantity} ${alert.unit}`} second={`alert at ${alert.lowThreshold}`} />
    ),
  },
  { heading: 'Low since', tight: true, cell: (alert) => formatMoment(alert.openedAt) },
  { heading: 'Actions', align: 'right', cell: (alert) => <Acknowledge alert={alert} /> },
];

export function AlertsPage(): ReactElement {
  const paging = usePaging();
  const query = useAlertsQuery({ after: paging.after }, LIVE);
  return (
    <Page title="Alerts" lead="An alert stays here until the stock rises above its threshold.">
      <PagedTable
        label="Low-stock alerts"
        query={query}
        paging={paging}
        columns={COLUMNS}
        highlighted={(alert) => !alert.acknowledgedAt}
        empty={
          <EmptyState title="No low-stock alerts">
            To be warned before something runs out, give it a threshold in{' '}
            <Link component={RouterLink} to="/products">
              Products
            </Link>
            .
          </EmptyState>
        }
      />
    </Page>
  );
}
