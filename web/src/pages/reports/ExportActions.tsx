import { Box, Button, Stack } from '@mui/material';
import { useState, type ReactElement, type ReactNode } from 'react';
import { v4 as uuid } from 'uuid';
import {
  countOf,
  EXPORT_FORMAT_LABELS,
  formatRand,
  type ExportPreview,
  type ExportRange,
  type ExportReply,
} from '@jobcard/domain';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ProblemAlert } from '../../components/ProblemAlert';
import { problemOf } from '../../store/requestError';
import { useCreateExportMutation } from './exportsApi';

interface Props {
  range: ExportRange;
  /** Of the jobs that are ticked. */
  preview: ExportPreview;
  exceptJobIds: string[];
  onExported: (reply: ExportReply) => void;
  children: ReactNode;
}

/** What the manager is asked to confirm. A refresh behind the dialog does not change it. */
interface Proposal extends Pick<Props, 'preview' | 'exceptJobIds'> {
  id: string;
}

export function ExportActions({ range, preview, exceptJobIds, onExported, children }: Props): ReactElement {
  const [createExport, { isLoading }] = useCreateExportMutation();
  const [proposal, setProposal] = useState<Proposal>();
  const [error, setError] = useState<unknown>();
  const blocked = isLoading || preview.uncodedClients.length > 0;
  const propose = (): Proposal => ({ id: uuid(), preview, exceptJobIds });

  async function send(
    { preview: { fingerprint }, ...asked }: Proposal,
    markInvoiced: boolean,
  ): Promise<void> {
    setError(undefined);
    try {
      onExported(await createExport({ ...range, ...asked, fingerprint, markInvoiced }).unwrap());
    } catch (thrown) {
      // The dialog stays open to try the same export again, unless the jobs have changed.
      if (markInvoiced && problemOf(thrown).status !== 409) throw thrown;
      setError(thrown);
    }
  }

  return (
    <>
      <ProblemAlert error={error} />
      <Stack direction="row" spacing={1} sx={{ flexWrap: 'wrap', alignItems: 'center' }}>
        <Box role="status" sx={{ flex: '1 1 220px' }}>
          {children}
        </Box>
        {preview.included.length > 0 && (
          <Stack direction="row" spacing={1} sx={{ flexWrap: 'wrap' }}>
            <Button
              variant="outlined"
              disabled={blocked}
              loading={isLoading && !proposal}
              onClick={() => void send(propose(), false)}
            >
              Export only
            </Button>
            <Button variant="contained" disabled={blocked} onClick={() => setProposal(propose())}>
              Export and mark as invoiced
            </Button>
          </Stack>
        )}
      </Stack>
      {proposal && (
        <ConfirmDialog
          title={`Mark ${countOf(proposal.preview.included.length, 'job')} as invoiced?`}
          confirmLabel="Export and mark"
          onConfirm={() => send(proposal, true)}
          onClose={() => setProposal(undefined)}
        >
          The {EXPORT_FORMAT_LABELS[range.format]} export comes to {formatRand(proposal.preview.totalCents)}{' '}
          with VAT. An invoiced job is locked and left out of later exports. This cannot be undone.
        </ConfirmDialog>
      )}
    </>
  );
}
