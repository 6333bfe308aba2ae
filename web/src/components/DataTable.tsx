import { Table, TableBody, TableCell, TableContainer, TableHead, TableRow } from '@mui/material';
import { alpha, type Theme } from '@mui/material/styles';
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
  /** On a narrow screen, leaves out the heading that goes above the cell. The first column and Actions never have one. */
  selfEvident?: boolean;
}

export interface DataTableProps<Row> {
  label: string;
  columns: Column<Row>[];
  highlighted?: (row: Row) => boolean;
}

function cellStyle<Row>({ align, tight, width }: Column<Row>): object {
  return align || tight
    ? { width: { sm: '1%' }, whiteSpace: { sm: 'nowrap' } }
    : { width: { sm: width }, minWidth: 130, flex: '1 1 55%', overflowWrap: 'anywhere' };
}

const ACTIONS = 'Actions';

/** A narrow screen has no room for columns, so a row's cells wrap, each under its own heading. */
const stackedRows = ({ breakpoints, typography }: Theme): Record<string, object> => ({
  [breakpoints.down('sm')]: {
    '&, tbody': { display: 'block' },
    thead: { display: 'none' },
    tr: { display: 'flex', flexWrap: 'wrap', alignItems: 'center', gap: '6px 16px', px: 2, py: 1.5 },
    'tr + tr': { borderTop: 1, borderColor: 'divider' },
    td: { p: 0, border: 0, maxWidth: '100%', textAlign: 'left' },
    'td:empty': { display: 'none' },
    'td[data-actions]': { ml: 'auto' },
    'td[data-heading]::before': {
      content: 'attr(data-heading)',
      display: 'block',
      color: 'text.secondary',
      fontSize: typography.caption.fontSize,
    },
  },
});

function cellMarks<Row>({ heading, selfEvident }: Column<Row>, index: number): Record<string, string> {
  if (heading === ACTIONS) return { 'data-actions': '' };
  return index === 0 || selfEvident ? {} : { 'data-heading': heading };
}

export function DataTable<Row extends { id: string }>({
  label,
  columns,
  rows,
  highlighted,
}: DataTableProps<Row> & { rows: Row[] }): ReactElement {
  return (
    <TableContainer>
      <Table aria-label={label} sx={[{ 'tbody tr:last-of-type td': { borderBottom: 0 } }, stackedRows]}>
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
              {columns.map((column, index) => (
                <TableCell
                  key={column.heading}
                  align={column.align}
                  sx={cellStyle(column)}
                  {...cellMarks(column, index)}
                >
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
