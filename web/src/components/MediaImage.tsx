import {
  Box,
  Button,
  ButtonBase,
  Dialog,
  DialogActions,
  DialogTitle,
  Skeleton,
  Typography,
} from '@mui/material';
import { useState, type ReactElement } from 'react';
import { useImageQuery } from '../store/filesApi';

interface Props {
  /** Null while the file is still on the phone. */
  remoteKey: string | null;
  alt: string;
  /** A signature is shown whole. A photo fills its tile. */
  whole?: boolean;
}

const NEVER_CHANGES = { refetchOnFocus: false, refetchOnReconnect: false, refetchOnMountOrArgChange: false };

/** A photo or signature, which opens at full size. */
export function MediaImage({ remoteKey, alt, whole }: Props): ReactElement {
  const {
    currentData: src,
    isError,
    refetch,
  } = useImageQuery(remoteKey ?? '', { ...NEVER_CHANGES, skip: !remoteKey });
  const [enlarged, setEnlarged] = useState(false);
  const fill = { position: 'absolute', inset: 0, width: '100%', height: '100%' } as const;
  return (
    <Box
      sx={{
        position: 'relative',
        display: 'grid',
        placeItems: 'center',
        aspectRatio: whole ? '5 / 2' : '4 / 3',
        border: 1,
        borderColor: 'divider',
        borderRadius: 1,
        overflow: 'hidden',
        textAlign: 'center',
        bgcolor: src ? 'background.paper' : 'background.default',
      }}
    >
      {!remoteKey && (
        <Typography variant="caption" color="textSecondary" sx={{ p: 1 }}>
          Still on its way from the phone
        </Typography>
      )}
      {isError && <Button onClick={() => void refetch()}>Not loaded. Try again</Button>}
      {remoteKey && !src && !isError && <Skeleton variant="rectangular" sx={fill} />}
      {src && (
        <ButtonBase
          onClick={() => setEnlarged(true)}
          sx={{ ...fill, cursor: 'zoom-in', '&.Mui-focusVisible': { outlineOffset: -3 } }}
        >
          <Box
            component="img"
            src={src}
            alt={alt}
            sx={{ width: '100%', height: '100%', objectFit: whole ? 'contain' : 'cover' }}
          />
        </ButtonBase>
      )}
      <Dialog open={enlarged} maxWidth="lg" onClose={() => setEnlarged(false)}>
        <DialogTitle>{alt}</DialogTitle>
        <Box
          component="img"
          src={src}
          alt={alt}
          sx={{ minHeight: 0, maxWidth: '100%', objectFit: 'contain', px: 3 }}
        />
        <DialogActions>
          <Button onClick={() => setEnlarged(false)}>Close</Button>
        </DialogActions>
      </Dialog>
    </Box>
  );
}
