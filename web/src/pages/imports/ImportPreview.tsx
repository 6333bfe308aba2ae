import { Alert, Card, MenuItem, Tab, Tabs, TextField } from '@mui/material';
import { useState, type ReactElement } from 'react';
import {
  NEW_CLIENT,
  type ImportAnswers,
  type ImportReport,
  type ImportRow,
  type PartialMatch,
} from '@jobcard/domain';
import type { Column } from '../../components/DataTable';
import { LongTable } from '../../components/LongTable';
import { TwoLines } from '../../components/TwoLines';

const PER_PAGE = 25;

interface Props {
  report: ImportReport;
  matches: ImportAnswers['matches'];
  onMatch: (row: number, match: string) => unknown;
}

const numbered = <Row,>(rows: Row[]): (Row & { id: string })[] =>
  rows.map((row, index) => ({ ...row, id: String(index) }));

function Rows({ rows, heading }: { rows: ImportRow[]; heading: string }): ReactElement {
  const columns: Column<ImportRow>[] = [
    { heading: 'Row', tight: true, cell: ({ row }) => `Row ${row}` },
    { heading: 'Name', width: '35%', selfEvident: true, cell: ({ name }) => <strong>{name}</strong> },
    { heading, selfEvident: true, cell: ({ message }) => message },
  ];
  return <LongTable label="Rows of the file" columns={columns} rows={numbered(rows)} perPage={PER_PAGE} />;
}

const placeOf = ({ address, accountCode }: Pick<PartialMatch, 'address' | 'accountCode'>): string =>
  [address, accountCode].filter(Boolean).join(' · ');

function PartialMatches({ report, matches, onMatch }: Props): ReactElement {
  const columns: Column<PartialMatch>[] = [
    {
      heading: 'In the file',
      cell: (match) => <TwoLines first={`Row ${match.row}: ${match.name}`} second={placeOf(match)} />,
    },
    {
      heading: 'Already on your list',
      cell: ({ candidates }) =>
        candidates.map((client) => <TwoLines key={client.id} first={client.name} second={placeOf(client)} />),
    },
    {
      heading: 'What to do',
      width: '240px',
      selfEvident: true,
      cell: ({ row, candidates }) => (
        <TextField
          select
          size="small"
          value={matches?.[row] ?? 'skip'}
          onChange={({ target }) => onMatch(row, target.value)}
          sx={{ width: { sm: 240 } }}
          slotProps={{ htmlInput: { 'aria-label': `What to do with row ${row}` } }}
        >
          <MenuItem value="skip">Skip it</MenuItem>
          <MenuItem value={NEW_CLIENT}>Add as another client</MenuItem>
          {candidates.map(({ id, name, address }) => (
            <MenuItem key={id} value={id} sx={{ whiteSpace: 'normal' }}>
              Update {name}, {address}
            </MenuItem>
          ))}
        </TextField>
      ),
    },
  ];
  return (
    <LongTable
      label="Partial matches"
      columns={columns}
      rows={numbered(report.partialMatches)}
      perPage={PER_PAGE}
    />
  );
}

export function ImportPreview(props: Props): ReactElement {
  const { added, changed, unchanged, skipped, notes, partialMatches, source } = props.report;
  // What needs a look comes first, and so is what opens.
  const tabs = [
    { label: 'Partial matches', count: partialMatches.length, table: <PartialMatches {...props} /> },
    { label: 'Skipped', count: skipped.length, table: <Rows key="skipped" rows={skipped} heading="Why" /> },
    { label: 'Notes', count: notes.length, table: <Rows key="notes" rows={notes} heading="Note" /> },
    {
      label: 'Changed',
      count: changed.length,
      table: <Rows key="changed" rows={changed} heading="Changes" />,
    },
    { label: 'Added', count: added.length, table: <Rows key="added" rows={added} heading="Details" /> },
  ].filter(({ count }) => count > 0);
  const [chosen, setChosen] = useState<string>();
  const shown = tabs.find(({ label }) => label === chosen) ?? tabs[0];
  return (
    <>
      <Alert severity={skipped.length > 0 ? 'warning' : 'info'} role="status">
        <strong>
          {added.length} to add, {changed.length} to change, {skipped.length} skipped, {unchanged} already up
          to date.
        </strong>{' '}
        {source.join(' ')}
      </Alert>
      {shown && (
        <Card sx={{ flexShrink: 0 }}>
          <Tabs
            value={shown.label}
            variant="scrollable"
            allowScrollButtonsMobile
            onChange={(_event, label: string) => setChosen(label)}
            sx={{ borderBottom: 1, borderColor: 'divider' }}
          >
            {tabs.map(({ label, count }) => (
              <Tab key={label} value={label} label={`${label} (${count})`} />
            ))}
          </Tabs>
          {shown.table}
        </Card>
      )}
    </>
  );
}
