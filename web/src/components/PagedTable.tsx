import { Card } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';
import type { Page } from '@jobcard/domain';
import type { Paging } from '../hooks/usePaging';
import { DataTable, type DataTableProps } from './DataTable';
import { EmptyState } from './EmptyState';
import { Loaded, type QueryState } from './Loaded';
import { Pager } from './Pager';

interface Props<Row> extends DataTableProps<Row> {
  query: QueryState<Page<Row>>;
  paging: Paging;
  empty: ReactNode;
}

export function PagedTable<Row extends { id: string }>({
  query,
  paging,
  empty,
  ...table
}: Props<Row>): ReactElement {
  const nothing =
    paging.pageNumber === 1 ? empty : <EmptyState title="Nothing more">Go back a page.</EmptyState>;
  return (
    <Card>
      <Loaded query={query}>
        {({ items, next }) => (
          <>
            {items.length > 0 ? <DataTable {...table} rows={items} /> : nothing}
            <Pager paging={paging} next={next} />
          </>
        )}
      </Loaded>
    </Card>
  );
}
