import { Button, Dialog, DialogActions, DialogContent, DialogTitle, Stack } from '@mui/material';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ProblemAlert } from '../components/ProblemAlert';
import { Form } from './Form';
import { DiscardDialog, UnsavedGuard } from './UnsavedGuard';
import type { OfficeForm } from './useOfficeForm';

interface Props<Typed extends FieldValues> {
  title: string;
  form: OfficeForm<Typed>;
  submitLabel?: string;
  /** For a dialog over another form. The router takes one guard at a time, and that form has it. */
  nested?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Render it only while it is open, so that each opening is a new form with a new id. */
export function FormDialog<Typed extends FieldValues>({
  title,
  form,
  submitLabel = 'Save',
  nested,
  onClose,
  children,
}: Props<Typed>): ReactElement {
  const [asking, setAsking] = useState(false);
  function close(): void {
    if (form.saving) return;
    if (form.hasChanges()) setAsking(true);
    else onClose();
  }
  return (
    <Dialog open fullWidth maxWidth="sm" onClose={close}>
      <Form form={form} spacing={0} sx={{ minHeight: 0 }}>
        <DialogTitle sx={{ pb: 1 }}>{title}</DialogTitle>
        <DialogContent sx={{ pb: 1.5 }}>
          <Stack spacing={2.5} sx={{ pt: 1 }}>
            {children}
          </Stack>
        </DialogContent>
        {Boolean(form.error) && (
          <Stack sx={{ px: 3, pb: 1 }}>
            <ProblemAlert error={form.error} />
          </Stack>
        )}
        <DialogActions>
          <Button onClick={close}>Cancel</Button>
          <Button type="submit" variant="contained" loading={form.saving}>
            {submitLabel}
          </Button>
        </DialogActions>
      </Form>
      {asking && <DiscardDialog onDiscard={onClose} onKeep={() => setAsking(false)} />}
      {!nested && <UnsavedGuard hasChanges={form.hasChanges} />}
    </Dialog>
  );
}
