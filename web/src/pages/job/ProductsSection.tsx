import type { ReactElement } from 'react';
import { formatRand, lineAmountCents, PALETTE, type JobDetail } from '@jobcard/domain';
import type { Column } from '../../components/DataTable';
import { Pill } from '../../components/Pill';
import { TwoLines } from '../../components/TwoLines';
import { LinesSection } from './LinesSection';
import { LineDialog, PartDialog, type Line } from './productDialogs';

const COLUMNS: Column<Line>[] = [
  {
    heading: 'Product',
    cell: (line) => (
      <TwoLines
        first={line.name}
        second={line.productId ? `${line.sku} · ${line.storeName}` : 'Not in the catalogue'}
      />
    ),
  },
  {
    heading: 'Quantity',
    align: 'right',
    cell: (line) => (
      <>
        {line.quantity} <span style={{ whiteSpace: 'normal' }}>{line.unit}</span>
      </>
    ),
  },
  {
    heading: 'Price',
    align: 'right',
    cell: ({ unitPriceCents: price }) =>
      price === null ? <Pill label="No price" colour={PALETTE.warning} /> : formatRand(price),
  },
  {
    heading: 'Amount',
    align: 'right',
    cell: ({ quantity, unitPriceCents: price }) =>
      price !== null && formatRand(lineAmountCents(quantity, price)),
  },
];

export function ProductsSection({ job }: { job: JobDetail }): ReactElement {
  return (
    <LinesSection
      job={job}
      rows={job.jobProducts}
      columns={COLUMNS}
      words={{
        title: 'Products',
        add: 'Add product',
        none: 'No products used.',
        removing: 'It will no longer be billed, and any stock that it took goes back. The history keeps it.',
      }}
      describe={(line) => `${line.quantity} × ${line.name}`}
      dialog={(line, onClose) =>
        line?.productId === null ? (
          <PartDialog job={job} line={line} onClose={onClose} />
        ) : (
          <LineDialog job={job} line={line} onClose={onClose} />
        )
      }
    />
  );
}
