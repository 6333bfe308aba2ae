import type { Photo } from '@jobcard/domain';
import type { ReactElement } from 'react';
import { useAppSelector } from '../store/hooks';
import type { JobView } from '../types/phone';
import { Badge, type BadgeLook } from './Badges';

const LOOKS = {
  pending: { tone: 'warning', icon: 'cloud-upload-outline', label: 'Waiting' },
  done: { tone: 'success', icon: 'cloud-check-outline', label: 'Uploaded' },
  failed: { tone: 'danger', icon: 'alert-circle-outline', label: 'Failed' },
  elsewhere: { tone: 'neutral', icon: 'cellphone', label: 'Not on this phone' },
} satisfies Record<string, BadgeLook>;

export function UploadBadge({ job, photo }: { job: JobView; photo: Photo }): ReactElement {
  const percent = useAppSelector(({ sync }) => {
    const uploading = sync.progress?.uploading;
    return uploading?.id === photo.id ? Math.round(uploading.fraction * 100) : null;
  });
  if (percent !== null) return <Badge {...LOOKS.pending} label={`Uploading ${percent}%`} />;
  return <Badge {...LOOKS[job.files[photo.id]?.uploadState ?? (photo.remoteKey ? 'done' : 'elsewhere')]} />;
}
