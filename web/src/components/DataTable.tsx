import { Table, TableBody, TableCell, TableContainer, TableHead, TableRow } from '@mui/material';
import { alpha } from '@mui/material/styles';
import type { ReactElement, ReactNode } from 'react';
import { PALETTE } from '@jobcard/domain';

export interface Column<Row> {
  heading: string;
  cell: (row: Row) => ReactNode;
  /** For figures and buttons: on the right, and never wrapped. */
  align?: 'right';
  /** As narrow as its text on one line. */
  tight?: boolean;
  width?: string;
}

export interface DataTableProps<Row> {
  label: string;
  columns: Column<Row>[];
  highlighted?: (row: Row) => boolean;
}

function cellStyle<Row>({ align, tight, width }: Column<Row>): object {
  return align || tight
    ? { width: '1%', whiteSpace: 'nowrap' }
    : { width, minWidth: 130, overflowWrap: 'anywhere' };
}

export function DataTable<Row extends { id: string }>({
  label,
  columns,
  rows,
  highlighted,
}: DataTableProps<Row> & { rows: Row[] }): ReactElement {
  return (
    <TableContainer>
      <Table aria-label={label} sx={{ 'tbody tr:last-of-type td': { borderBottom: 0 } }}>
        <TableHead>
          <TableRow>
            {columns.map((column) => (
              <TableCell key={column.heading} align={column.align} sx={cellStyle(column)}>
                {column.heading}
              </TableCell>
            ))}
          </TableRow>
        </TableHead>
        <TableBody>
          {rows.map((row) => (
            <TableRow
              key={row.id}
              sx={highlighted?.(row) ? { backgroundColor: alpha(PALETTE.warning, 0.07) } : undefined}
            >
              {columns.map((column) => (
                <TableCell key={column.heading} align={column.align} sx={cellStyle(column)}>
                  {column.cell(row)}
                </TableCell>
              ))}
            </TableRow>
          ))}
        </TableBody>
      </Table>
    </TableContainer>
  );
}
