import { Stack, Typography, type ButtonProps } from '@mui/material';
import type { ReactElement } from 'react';
import type { ExportFile } from '@jobcard/domain';
import { DownloadButton } from '../../components/DownloadButton';

export function ExportFiles({
  files,
  variant = 'outlined',
}: { files: ExportFile[] } & Pick<ButtonProps, 'variant'>): ReactElement {
  if (files.length === 0) return <Typography variant="body2">Nothing to bill, so no file.</Typography>;
  return (
    <Stack direction="row" spacing={1} sx={{ flexWrap: 'wrap', maxHeight: 180, overflowY: 'auto' }}>
      {files.map(({ name, url }, index) => (
        <DownloadButton
          key={url}
          size="small"
          variant={variant}
          path={url}
          fileName={name}
          sx={{ whiteSpace: 'nowrap' }}
        >
          {files.length === 1 ? 'Download' : `File ${index + 1}`}
        </DownloadButton>
      ))}
    </Stack>
  );
}
