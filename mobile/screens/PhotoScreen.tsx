import { formatPhotoDate, LIMITS, PALETTE } from '@jobcard/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { EmptyState } from '../components/EmptyState';
import { IconAction } from '../components/IconAction';
import { Footer } from '../components/Page';
import { AutosaveText } from '../components/AutosaveText';
import { StoredImage } from '../components/StoredImage';
import { UploadBadge } from '../components/UploadBadge';
import { WithJob } from '../components/WithJob';
import { shared } from '../constants/sharedStyles';
import { useLeaveSaved } from '../hooks/useLeaveSaved';
import { useAppDispatch } from '../store/hooks';
import { capture } from '../store/jobsSlice';
import type { JobView } from '../types/phone';
import type { ScreenProps } from '../types/routes';
import { DRAFT_KEYS } from '../utils/draftKeys';
import { canChangeRow } from '../utils/jobRows';

function FullPhoto({ job, photoId }: { job: JobView; photoId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const leave = useLeaveSaved(job);
  const [removing, setRemoving] = useState(false);
  const photo = job.cardWithAdditions.photos.find(({ id }) => id === photoId);
  if (!photo)
    return (
      <EmptyState
        roomy
        icon="image-off-outline"
        title="This photo was removed"
        advice="Go back to see the others."
      />
    );

  const open = canChangeRow(job, photoId);
  async function remove(): Promise<void> {
    await dispatch(capture('removeRow', job.id, photoId));
    leave('Photo removed');
  }
  return (
    <View style={shared.fill}>
      <StoredImage
        path={job.files[photoId]?.path}
        label={photo.caption ?? 'Photo'}
        fit="contain"
        style={styles.photo}
      />
      <Footer>
        <View style={shared.row}>
          <View>
            <UploadBadge job={job} photo={photo} />
          </View>
          <Text variant="bodyMedium" style={[shared.fill, shared.muted]}>
            {formatPhotoDate(photo)}
          </Text>
          {open && (
            <IconAction
              icon="trash-can-outline"
              label="Remove photo"
              colour={PALETTE.danger}
              onPress={() => setRemoving(true)}
            />
          )}
        </View>
        <AutosaveText
          label="Caption"
          numberOfLines={2}
          maxLength={LIMITS.captionLength}
          editable={open}
          stored={photo.caption ?? ''}
          draftKey={DRAFT_KEYS.caption(job.id, photoId)}
          save={(caption) => dispatch(capture('saveCaption', job.id, photoId, caption))}
        />
      </Footer>
      {removing && (
        <ConfirmDialog
          title="Remove this photo?"
          message="It comes off the job card for good."
          confirm="Remove"
          destructive
          onConfirm={remove}
          onClose={() => setRemoving(false)}
        />
      )}
    </View>
  );
}

export function PhotoScreen({ route: { params } }: ScreenProps<'Photo'>): ReactElement {
  return <WithJob jobId={params.jobId}>{(job) => <FullPhoto job={job} photoId={params.photoId} />}</WithJob>;
}

const styles = StyleSheet.create({
  photo: { flex: 1, backgroundColor: '#14181d' },
});
