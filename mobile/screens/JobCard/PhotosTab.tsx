import { LIMITS, type Photo } from '@jobcard/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { ActionButton } from '../../components/ActionButton';
import { ADDED_BADGE, Badge } from '../../components/Badges';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Glyph, type GlyphName } from '../../components/Glyph';
import { Notice } from '../../components/Notice';
import { StoredImage } from '../../components/StoredImage';
import { UploadBadge } from '../../components/UploadBadge';
import { WaitingPhotosNotice } from '../../components/WaitingPhotosNotice';
import { shared } from '../../constants/sharedStyles';
import { useAttempt } from '../../hooks/useAttempt';
import { useBrand } from '../../hooks/useBrand';
import { mayUseCamera } from '../../services/platform/cameraAccess';
import type { PhotoSource } from '../../services/platform/photoPicker';
import { UnreadablePhoto } from '../../services/platform/unreadablePhoto';
import { useAppDispatch } from '../../store/hooks';
import { attachPhotos, pickPhotos, type Picked } from '../../store/photoThunks';
import type { JobView } from '../../types/phone';
import type { Navigation } from '../../types/routes';
import { canCapture, canChangeRow, isAddition } from '../../utils/jobRows';

function SourceTile({
  icon,
  label,
  onPress,
}: {
  icon: GlyphName;
  label: string;
  onPress(): void;
}): ReactElement {
  const { primary } = useBrand();
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      onPress={onPress}
      style={[shared.card, styles.cell, { borderColor: primary }]}
    >
      <View style={styles.source}>
        <Glyph name={icon} colour={primary} size={34} />
        <Text variant="titleMedium" style={{ color: primary }}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

function PhotoTile({ job, photo, number }: { job: JobView; photo: Photo; number: number }): ReactElement {
  const navigation = useNavigation<Navigation>();
  const label = `Photo ${number}${photo.caption ? `: ${photo.caption}` : ''}`;
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      onPress={() => navigation.navigate('Photo', { jobId: job.id, photoId: photo.id })}
      style={[shared.card, styles.cell]}
    >
      <View>
        <StoredImage path={job.files[photo.id]?.path} label={label} style={styles.thumbnail} />
        <View style={styles.state}>
          <UploadBadge job={job} photo={photo} />
          {photo.source === 'gallery' && (
            <Badge tone="neutral" icon="image-multiple-outline" label="From the gallery" />
          )}
          {isAddition(job, photo.id) && <Badge {...ADDED_BADGE} />}
        </View>
        <Text variant="bodyMedium" numberOfLines={2} style={[styles.caption, !photo.caption && shared.muted]}>
          {photo.caption ?? (canChangeRow(job, photo.id) ? 'Add a caption' : 'No caption')}
        </Text>
      </View>
    </TouchableRipple>
  );
}

export function PhotosTab({ job, adding }: { job: JobView; adding: boolean }): ReactElement | null {
  const dispatch = useAppDispatch();
  const { error, run } = useAttempt();
  const [cameraDenied, setCameraDenied] = useState(false);
  const [unsaved, setUnsaved] = useState<Picked>();
  const { photos, status } = job.cardWithAdditions;
  if (status === 'scheduled') return null;

  async function attach(picked: Picked): Promise<void> {
    setUnsaved(picked);
    await dispatch(attachPhotos(picked)).catch((failure: unknown) => {
      // Saving it again would not help.
      if (failure instanceof UnreadablePhoto) setUnsaved(undefined);
      throw failure;
    });
    setUnsaved(undefined);
  }
  const add = (source: PhotoSource): void =>
    void run(async () => {
      setUnsaved(undefined);
      if (source === 'camera' && !(await mayUseCamera())) return setCameraDenied(true);
      await attach(await dispatch(pickPhotos(job.id, source)));
    });

  const room = photos.length < LIMITS.photosPerJobOnPhone;
  const count = `${photos.length} of ${LIMITS.photosPerJobOnPhone} photos${room ? '' : '. Remove one to add another.'}`;
  return (
    <>
      {(canCapture(job) || (adding && job.canAdd)) && room && (
        <View style={styles.grid}>
          <SourceTile icon="camera-outline" label="Camera" onPress={() => add('camera')} />
          <SourceTile icon="image-multiple-outline" label="Gallery" onPress={() => add('gallery')} />
        </View>
      )}
      <Notice tone="danger" message={error}>
        {unsaved && room && (
          <ActionButton label="Save again" mode="outlined" onPress={() => void run(() => attach(unsaved))} />
        )}
      </Notice>
      {job.outbox.some((item) => item.kind === 'file' && item.waitsFor) && <WaitingPhotosNotice />}
      <Text aria-live="polite" variant="bodyMedium" style={shared.muted}>
        {unsaved && !error ? 'Saving…' : photos.length > 0 ? count : 'No photos. They are optional.'}
      </Text>
      <View style={styles.grid}>
        {photos
          .map((photo, index) => <PhotoTile key={photo.id} job={job} photo={photo} number={index + 1} />)
          .reverse()}
      </View>
      {cameraDenied && (
        <ConfirmDialog
          title="The camera is not allowed"
          message="You can choose a photo from the gallery, or allow the camera for Job Card in your settings."
          confirm="Choose from gallery"
          onConfirm={() => add('gallery')}
          onClose={() => setCameraDenied(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 12 },
  cell: { width: '48%' },
  source: { alignItems: 'center', gap: 4, paddingVertical: 16 },
  thumbnail: { aspectRatio: 4 / 3 },
  state: { position: 'absolute', top: 6, left: 6, right: 6, gap: 4 },
  caption: { margin: 8 },
});
