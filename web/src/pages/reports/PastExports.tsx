import { Typography } from '@mui/material';
import type { ReactElement } from 'react';
import {
  countOf,
  EXPORT_FORMAT_LABELS,
  formatDay,
  formatMoment,
  formatRand,
  type SavedExport,
} from '@jobcard/domain';
import { DataTable, type Column } from '../../components/DataTable';
import { Loaded } from '../../components/Loaded';
import { Pager } from '../../components/Pager';
import { Section } from '../../components/Section';
import { TwoLines } from '../../components/TwoLines';
import { usePaging } from '../../hooks/usePaging';
import { ExportFiles } from './ExportFiles';
import { useSavedExportsQuery } from './exportsApi';

const COLUMNS: Column<SavedExport>[] = [
  {
    heading: 'Export',
    cell: ({ format, from, to }) => (
      <TwoLines first={EXPORT_FORMAT_LABELS[format]} second={`${formatDay(from)} – ${formatDay(to)}`} />
    ),
  },
  {
    heading: 'Made',
    cell: (saved) => <TwoLines first={formatMoment(saved.createdAt)} second={saved.createdByName} />,
  },
  {
    heading: 'Jobs',
    cell: ({ jobCount, totalCents, markInvoiced }) => (
      <TwoLines
        first={`${countOf(jobCount, 'job')}, ${formatRand(totalCents)}`}
        second={markInvoiced ? 'Marked as invoiced' : 'Export only'}
      />
    ),
  },
  { heading: 'Files', width: '24%', cell: (saved) => <ExportFiles files={saved.files} /> },
];

export function PastExports(): ReactElement {
  const paging = usePaging();
  const query = useSavedExportsQuery({ after: paging.after, limit: 10 });
  return (
    <Section title="Past exports" flush>
      <Loaded query={query}>
        {({ items, next }) =>
          items.length > 0 ? (
            <>
              <DataTable label="Past exports" columns={COLUMNS} rows={items} />
              <Pager paging={paging} next={next} />
            </>
          ) : (
            <Typography variant="body2" color="textSecondary" sx={{ px: 2, pb: 2 }}>
              No exports yet. Each one that you make is kept here, to download again.
            </Typography>
          )
        }
      </Loaded>
    </Section>
  );
}
