import { Box, Button, Stack, Typography } from '@mui/material';
import { useRef, useState, type ReactElement } from 'react';
import { LIMITS } from '@jobcard/domain';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useEditGate } from '../../hooks/useEditGate';
import { useMe } from '../../hooks/useMe';
import { useToast } from '../../hooks/useToast';
import { useRemoveLogoMutation, useUploadLogoMutation } from '../../store/companyApi';
import { problemOf } from '../../store/requestError';

const MOST = `${LIMITS.fileBytes / 2 ** 20} MB`;

export function LogoField(): ReactElement {
  const { logoUrl } = useMe().company;
  const [upload, { isLoading }] = useUploadLogoMutation();
  const [remove] = useRemoveLogoMutation();
  const [problem, setProblem] = useState<string>();
  const [removing, setRemoving] = useState(false);
  const chooser = useRef<HTMLInputElement>(null);
  const gate = useEditGate();
  const toast = useToast();

  async function send(input: HTMLInputElement): Promise<void> {
    const file = input.files?.[0];
    // Otherwise choosing the same file again, after a failure, would do nothing.
    input.value = '';
    if (!file) return;
    if (file.size > LIMITS.fileBytes) return setProblem(`That file is over ${MOST}. Choose a smaller one.`);
    const { error } = await upload(file);
    setProblem(error && problemOf(error).message);
    if (!error) toast.show('Logo saved');
  }

  return (
    <Stack direction="row" spacing={2} sx={{ alignItems: 'center' }}>
      <Stack
        sx={{
          flexShrink: 0,
          alignItems: 'center',
          justifyContent: 'center',
          width: 128,
          height: 88,
          p: 1,
          border: 1,
          borderColor: 'divider',
          borderRadius: 1,
        }}
      >
        {logoUrl ? (
          <Box component="img" src={logoUrl} alt="Your logo" sx={{ maxWidth: '100%', maxHeight: '100%' }} />
        ) : (
          <Typography variant="caption" color="textSecondary">
            No logo yet
          </Typography>
        )}
      </Stack>
      <Box>
        <Stack direction="row" spacing={1} sx={{ flexWrap: 'wrap', mb: 0.5 }}>
          <Button
            variant="outlined"
            loading={isLoading}
            onClick={() => gate(() => chooser.current?.click())()}
          >
            Upload logo
          </Button>
          {logoUrl && <Button onClick={gate(() => setRemoving(true))}>Remove logo</Button>}
        </Stack>
        <Typography variant="caption" role="status" color={problem ? 'error' : 'textSecondary'}>
          {problem ?? `A PNG or JPEG of up to ${MOST}.`}
        </Typography>
      </Box>
      <input
        ref={chooser}
        type="file"
        accept="image/png,image/jpeg"
        hidden
        onChange={({ target }) => void send(target)}
      />
      {removing && (
        <ConfirmDialog
          danger
          title="Remove the logo?"
          confirmLabel="Remove"
          onConfirm={() => remove().unwrap()}
          onClose={() => setRemoving(false)}
        >
          Phones and PDFs will show your company's name alone.
        </ConfirmDialog>
      )}
    </Stack>
  );
}
