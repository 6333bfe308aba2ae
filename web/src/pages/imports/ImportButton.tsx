import UploadFileOutlined from '@mui/icons-material/UploadFileOutlined';
import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  MenuItem,
  Stack,
  TextField,
  Typography,
} from '@mui/material';
import { useRef, useState, type ReactElement } from 'react';
import type { ImportList } from '@jobcard/domain';
import { ProblemAlert } from '../../components/ProblemAlert';
import { useEditGate } from '../../hooks/useEditGate';
import { useToast } from '../../hooks/useToast';
import { mayHaveArrived } from '../../store/requestError';
import { ImportPreview } from './ImportPreview';
import { useImport } from './useImport';

const ADVICE: Record<ImportList, string> = {
  clients:
    'Choose a CSV or xlsx file: the customer list from Xero, QuickBooks or Sage, or your own sheet with Name and Address columns.',
  products:
    'Choose a CSV or xlsx file: the item list from Xero, QuickBooks or Sage, or a price list with SKU, Name and Price columns.',
};

function ImportDialog({ list, onClose }: { list: ImportList; onClose: () => void }): ReactElement {
  const { file, answers, report, step, error, choose, answer, confirm } = useImport(list);
  const chooser = useRef<HTMLInputElement>(null);
  const toast = useToast();
  const [added, changed] = [report?.added.length ?? 0, report?.changed.length ?? 0];
  const importing = step === 'importing';

  function take(input: HTMLInputElement): void {
    const chosen = input.files?.[0];
    if (chosen) void choose(chosen);
    // Otherwise choosing the same file again, after mending it, would do nothing.
    input.value = '';
  }

  async function finish(): Promise<void> {
    if (!(await confirm())) return;
    toast.show(`Imported ${list}: ${added} added, ${changed} changed`);
    onClose();
  }

  return (
    <Dialog open fullWidth maxWidth="md" onClose={importing ? undefined : onClose}>
      <DialogTitle>Import {list}</DialogTitle>
      <DialogContent>
        <Stack spacing={2}>
          {!report && (
            <Typography variant="body2">
              {ADVICE[list]} Nothing changes until you have seen the preview.
            </Typography>
          )}
          <Stack direction="row" spacing={1.5} sx={{ alignItems: 'center', flexWrap: 'wrap' }}>
            <Button
              variant="outlined"
              autoFocus
              disabled={importing}
              loading={step === 'previewing'}
              onClick={() => chooser.current?.click()}
            >
              {file ? 'Choose another file' : 'Choose a file'}
            </Button>
            <Typography variant="body2" sx={{ overflowWrap: 'anywhere' }}>
              {file?.name}
            </Typography>
            <input
              ref={chooser}
              type="file"
              accept=".csv,.xlsx,.xls,.txt,.tsv"
              hidden
              onChange={({ target }) => take(target)}
            />
          </Stack>
          {report && report.priceColumns.length > 1 && (
            <TextField
              select
              label="Selling price"
              helperText="Several columns could be your selling price. Which is it?"
              value={answers.priceColumn ?? ''}
              disabled={importing}
              onChange={({ target }) => void answer({ priceColumn: target.value })}
            >
              {report.priceColumns.map((heading) => (
                <MenuItem key={heading} value={heading}>
                  {heading}
                </MenuItem>
              ))}
            </TextField>
          )}
          {report && !report.question && (
            <ImportPreview
              report={report}
              matches={answers.matches}
              onMatch={(row, match) =>
                importing || void answer({ matches: { ...answers.matches, [row]: match } })
              }
            />
          )}
        </Stack>
      </DialogContent>
      {Boolean(error) && (
        <Stack sx={{ px: 3, py: 1 }}>
          <ProblemAlert
            error={error}
            onRetry={file && step === 'choosing' && mayHaveArrived(error) ? () => answer({}) : undefined}
          />
        </Stack>
      )}
      <DialogActions>
        <Button disabled={importing} onClick={onClose}>
          Cancel
        </Button>
        <Button
          variant="contained"
          disabled={step !== 'ready' || added + changed === 0}
          loading={importing}
          onClick={() => void finish()}
        >
          Confirm import
        </Button>
      </DialogActions>
    </Dialog>
  );
}

export function ImportButton({ list }: { list: ImportList }): ReactElement {
  const [open, setOpen] = useState(false);
  const gate = useEditGate();
  return (
    <>
      <Button variant="outlined" startIcon={<UploadFileOutlined />} onClick={gate(() => setOpen(true))}>
        Import
      </Button>
      {open && <ImportDialog list={list} onClose={() => setOpen(false)} />}
    </>
  );
}
