import ContentCopyOutlined from '@mui/icons-material/ContentCopyOutlined';
import {
  Button,
  Dialog,
  DialogActions,
  DialogContent,
  DialogContentText,
  DialogTitle,
  TextField,
} from '@mui/material';
import type { ReactElement } from 'react';
import { useToast } from '../../hooks/useToast';
import type { PasswordLink } from './usePasswordLink';

export function LinkDialog({ user, token, onClose }: PasswordLink & { onClose: () => void }): ReactElement {
  const toast = useToast();
  const link = `${window.location.origin}${import.meta.env.BASE_URL}welcome#${token}`;

  async function copy(): Promise<void> {
    try {
      await navigator.clipboard.writeText(link);
      toast.show('Link copied');
    } catch {
      toast.show('The browser would not copy it. Select the link and copy it yourself.', 'error');
    }
  }

  return (
    <Dialog
      open
      fullWidth
      maxWidth="sm"
      onClose={(_event, reason) => reason === 'escapeKeyDown' && onClose()}
    >
      <DialogTitle>Send this link to {user.fullName}</DialogTitle>
      <DialogContent>
        <DialogContentText sx={{ mb: 3 }}>
          No e-mail is sent, so pass the link on yourself, by WhatsApp for example. It lets them choose a
          password for {user.email}. It works once, within 7 days.
        </DialogContentText>
        <TextField
          label="Link"
          value={link}
          multiline
          onFocus={({ target }) => target.select()}
          slotProps={{ htmlInput: { readOnly: true } }}
        />
      </DialogContent>
      <DialogActions>
        <Button onClick={onClose}>Done</Button>
        <Button variant="contained" autoFocus startIcon={<ContentCopyOutlined />} onClick={() => void copy()}>
          Copy link
        </Button>
      </DialogActions>
    </Dialog>
  );
}
