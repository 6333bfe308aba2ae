import { Box, Checkbox, Table, TableBody, TableCell, TableHead, TableRow, Typography } from '@mui/material';
import { alpha } from '@mui/material/styles';
import type { ReactElement, ReactNode } from 'react';
import { formatRand, PALETTE, type ReviewPreview, type Totals } from '@jobcard/domain';
import { comparedRows, differenceInRand, type ComparedRow } from './bill';

interface Props {
  preview: ReviewPreview;
  heading: string;
  client: { id: string; name: string };
  totals: Totals;
  droppedIds: ReadonlySet<string>;
  /** Absent where there is nothing to choose. */
  onToggle?: (rowId: string) => void;
}

const TABLE = {
  tableLayout: 'fixed',
  'th, td': { px: { xs: 0.5, sm: 1 }, py: 0.75, overflowWrap: 'anywhere' },
  'thead th:first-of-type': { width: { xs: '40%', sm: '46%' } },
};
const DIFFERS = { backgroundColor: alpha(PALETTE.warning, 0.09) };
const STRONG = { 'th, td': { fontWeight: 600 } };

/** What the client signed for, where that is known, beside what would be billed. */
export function BillComparison({
  preview,
  heading,
  client,
  totals,
  droppedIds,
  onToggle,
}: Props): ReactElement {
  const { signed, rates } = preview;
  const { time, lines } = comparedRows(preview);

  const row = (
    key: string,
    label: ReactNode,
    was: string | undefined,
    now: ReactNode,
    style?: object | false,
  ): ReactElement => (
    <TableRow key={key} sx={style || undefined}>
      <TableCell component="th" scope="row">
        {label}
      </TableCell>
      {signed && <TableCell align="right">{was ?? 'Not signed for'}</TableCell>}
      <TableCell align="right">{now}</TableCell>
    </TableRow>
  );
  const figure = (label: string, words: (totals: Totals) => string, style?: object): ReactElement =>
    row(label, label, signed ? words(signed.totals) : undefined, words(totals), style);

  function choice({ id, name, detail, signed: was, billed }: ComparedRow): ReactElement {
    const dropped = droppedIds.has(id);
    const label = (
      <Box component="label" sx={{ display: 'flex', alignItems: 'center' }}>
        {onToggle && (
          <Checkbox
            edge="start"
            checked={billed !== undefined && !dropped}
            disabled={billed === undefined}
            onChange={() => onToggle(id)}
          />
        )}
        <span>
          {name}
          <Typography variant="caption" color="textSecondary" sx={{ display: 'block' }}>
            {detail}
          </Typography>
        </span>
      </Box>
    );
    const now = dropped ? <del>{billed}</del> : (billed ?? 'Removed');
    return row(id, label, was, now, signed !== null && was !== (dropped ? undefined : billed) && DIFFERS);
  }

  return (
    <div>
      <Table aria-label="The bill" sx={TABLE}>
        <TableHead>
          <TableRow>
            <TableCell>{onToggle ? 'Tick what stands' : 'Line'}</TableCell>
            {signed && <TableCell align="right">Signed</TableCell>}
            <TableCell align="right">{heading}</TableCell>
          </TableRow>
        </TableHead>
        <TableBody>
          {row(
            'client',
            'Client',
            signed?.summary.client.name,
            client.name,
            signed !== null && signed.summary.client.id !== client.id && DIFFERS,
          )}
          {time.map(choice)}
          {figure(
            'Labour',
            ({ billableHours }) => `${billableHours} h × ${formatRand(rates.hourlyRateCents)}`,
          )}
          {lines.map(choice)}
          {figure('VAT', ({ vatCents }) => formatRand(vatCents))}
          {figure('Total', ({ totalCents }) => formatRand(totalCents), STRONG)}
        </TableBody>
      </Table>
      {signed && (
        <Typography
          role="status"
          variant="body2"
          sx={{ mt: 1, px: { xs: 0.5, sm: 1 }, textAlign: 'right', fontWeight: 600 }}
        >
          This is {differenceInRand(totals, signed)}.
        </Typography>
      )}
    </div>
  );
}
