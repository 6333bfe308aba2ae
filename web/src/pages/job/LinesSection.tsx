import DeleteOutlined from '@mui/icons-material/DeleteOutlined';
import EditOutlined from '@mui/icons-material/EditOutlined';
import { useState, type ReactElement, type ReactNode } from 'react';
import { isOpen, removalOf, type Change, type JobDetail } from '@jobcard/domain';
import { AddButton } from '../../components/AddButton';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { DataTable, type Column } from '../../components/DataTable';
import { RowButton } from '../../components/RowButton';
import { Section } from '../../components/Section';
import { useEditGate } from '../../hooks/useEditGate';
import { useCorrectJobMutation } from '../../store/jobApi';
import { Quiet } from './parts';

interface Props<Row> {
  job: JobDetail;
  rows: Row[];
  columns: Column<Row>[];
  words: { title: string; add: string; none: string; removing: string };
  describe: (row: Row) => string;
  dialog: (row: Row | undefined, onClose: () => void) => ReactNode;
}

/** A card's time or products, which a manager can add to and correct until the job is invoiced or cancelled. */
export function LinesSection<Row extends { id: string }>({
  job,
  rows,
  columns,
  words,
  describe,
  dialog,
}: Props<Row>): ReactElement {
  const [correct] = useCorrectJobMutation();
  const [editing, setEditing] = useState<{ row?: Row }>();
  const [removing, setRemoving] = useState<{ row: Row; changes: Change[] }>();
  const gate = useEditGate();
  const correctable = isOpen(job.status) || job.status === 'completed';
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
          onClick={gate(() => setRemoving({ row, changes: [removalOf(job, row.id) ?? []].flat() }))}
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
          title={`Remove ${describe(removing.row)}?`}
          confirmLabel="Remove"
          onConfirm={() => correct({ id: job.id, changes: removing.changes }).unwrap()}
          onClose={() => setRemoving(undefined)}
        >
          {words.removing}
        </ConfirmDialog>
      )}
    </Section>
  );
}
