import DownloadOutlined from '@mui/icons-material/DownloadOutlined';
import { Button, type ButtonProps } from '@mui/material';
import type { ReactElement } from 'react';
import { MINUTE } from '@jobcard/domain';
import { useToast } from '../hooks/useToast';
import { useFetchFileMutation } from '../store/filesApi';

interface Props extends ButtonProps {
  /** A path on the server that needs the token. */
  path: string;
  fileName: string;
}

export function DownloadButton({ path, fileName, ...button }: Props): ReactElement {
  const [fetchFile, { isLoading }] = useFetchFileMutation();
  const toast = useToast();

  async function download(): Promise<void> {
    const href = await fetchFile(path).unwrap();
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    setTimeout(() => URL.revokeObjectURL(href), MINUTE);
  }

  return (
    <Button
      variant="outlined"
      startIcon={<DownloadOutlined />}
      loading={isLoading}
      onClick={() => void toast.report(download())}
      {...button}
    />
  );
}
