import type { ReactElement } from 'react';
import { usePaging } from '../hooks/usePaging';
import { DataTable, type DataTableProps } from './DataTable';
import { Pager } from './Pager';

/** Pages through rows that are all at hand. */
export function LongTable<Row extends { id: string }>({
  rows,
  perPage,
  ...table
}: DataTableProps<Row> & { rows: Row[]; perPage: number }): ReactElement {
  const paging = usePaging(rows.length);
  const end = paging.pageNumber * perPage;
  return (
    <>
      <DataTable {...table} rows={rows.slice(end - perPage, end)} />
      <Pager paging={paging} next={end < rows.length ? String(end) : undefined} />
    </>
  );
}
