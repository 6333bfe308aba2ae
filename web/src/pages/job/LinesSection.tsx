import DeleteOutlined from '@mui/icons-material/DeleteOutlined';
import EditOutlined from '@mui/icons-material/EditOutlined';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { JobDetail } from '@jobcard/domain';
import { AddButton } from '../../components/AddButton';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { DataTable, type Column } from '../../components/DataTable';
import { RowButton } from '../../components/RowButton';
import { Section } from '../../components/Section';
import { useEditGate } from '../../hooks/useEditGate';
import { useCorrectJobMutation } from '../../store/jobsApi';
import { voidOf, type LineEntity } from './correction';
import { Quiet } from './parts';

interface Props<Row> {
  job: JobDetail;
  entity: LineEntity;
  rows: Row[];
  columns: Column<Row>[];
  words: { title: string; add: string; none: string; removing: string };
  describe: (row: Row) => string;
  dialog: (row: Row | undefined, onClose: () => void) => ReactNode;
}

/** A card's time or products, which a manager can correct once it is completed and until it is invoiced. */
export function LinesSection<Row extends { id: string }>({
  job,
  entity,
  rows,
  columns,
  words,
  describe,
  dialog,
}: Props<Row>): ReactElement {
  const [correct] = useCorrectJobMutation();
  const [editing, setEditing] = useState<{ row?: Row }>();
  const [removing, setRemoving] = useState<Row>();
  const gate = useEditGate();
  const correctable = job.status === 'completed';
  const actions: Column<Row> = {
    heading: 'Actions',
    align: 'right',
    cell: (row) => (
      <>
        <RowButton
          action="Correct"
          subject={describe(row)}
          icon={<EditOutlined />}
          onClick={gate(() => setEditing({ row }))}
        />
        <RowButton
          action="Remove"
          subject={describe(row)}
          icon={<DeleteOutlined />}
          onClick={gate(() => setRemoving(row))}
        />
      </>
    ),
  };
  return (
    <Section
      flush
      title={words.title}
      action={
        correctable && (
          <AddButton variant="text" onClick={() => setEditing({})}>
            {words.add}
          </AddButton>
        )
      }
    >
      {rows.length > 0 ? (
        <DataTable label={words.title} rows={rows} columns={correctable ? [...columns, actions] : columns} />
      ) : (
        <Quiet padded>{words.none}</Quiet>
      )}
      {editing && dialog(editing.row, () => setEditing(undefined))}
      {removing && (
        <ConfirmDialog
          danger
          title={`Remove ${describe(removing)}?`}
          confirmLabel="Remove"
          onConfirm={() => correct({ id: job.id, changes: [voidOf(entity, removing.id, job.id)] }).unwrap()}
          onClose={() => setRemoving(undefined)}
        >
          {words.removing}
        </ConfirmDialog>
      )}
    </Section>
  );
}
