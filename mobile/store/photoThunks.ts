import { LIMITS } from '@jobcard/domain';
import type { AppThunk } from '.';
import { Refusal } from '../services/engine';
import { newId } from '../services/platform/ids';
import { imagesPickedBeforeRestart, pickImages, type PhotoSource } from '../services/platform/photoPicker';
import { withShrunkPhoto } from '../services/platform/photoShrinker';
import { UnreadablePhoto } from '../services/platform/unreadablePhoto';
import { DRAFT_KEYS } from '../utils/draftKeys';
import { offerDraft, readDraft } from './draftThunks';
import { capture, selectJob } from './jobsSlice';

/** Noted before the picker opens, since Android may kill the app behind it. */
interface PickerNote {
  jobId: string;
  /** One for each photo that there is room for, so that attaching twice adds nothing. */
  ids: string[];
  source?: PhotoSource;
  /** The technician has been told that the photo is missing. It may still come. */
  reported?: true;
}

export type Picked = PickerNote & { uris: string[] };

export const pickPhotos =
  (jobId: string, source: PhotoSource): AppThunk<Promise<Picked>> =>
  async (dispatch, getState, phone) => {
    // An earlier pick's result must reach its own job before this note takes the place of its note.
    await dispatch(collectLatePhotos());
    const room =
      LIMITS.photosPerJobOnPhone - (selectJob(getState(), jobId)?.cardWithAdditions.photos.length ?? 0);
    const note: PickerNote = { jobId, source, ids: Array.from({ length: room }, newId) };
    await dispatch(offerDraft(DRAFT_KEYS.picker, JSON.stringify(note)));
    try {
      return { ...note, uris: await pickImages(source, room) };
    } catch (error) {
      phone.faults.record('Open the photo picker', error);
      await dispatch(offerDraft(DRAFT_KEYS.picker, null));
      throw new Refusal(
        source === 'camera'
          ? 'The camera could not be opened. Choose a photo from the gallery.'
          : 'That could not be opened as a photo. Choose a JPEG or PNG.',
      );
    }
  };

const attachOne =
  ({ jobId, source }: PickerNote, id: string, uri: string): AppThunk =>
  async (dispatch, getState, phone) => {
    const card = selectJob(getState(), jobId)?.cardWithAdditions;
    if (card?.photos.some((photo) => photo.id === id) || card?.voidedIds.includes(id)) return;
    try {
      await withShrunkPhoto(uri, (sourceUri) =>
        dispatch(capture('addPhoto', jobId, { id, sourceUri, source })),
      );
    } catch (error) {
      if (error instanceof Refusal) throw error;
      phone.faults.record('Resize a photo', error);
      throw new UnreadablePhoto('A photo could not be read. Take or choose it again.');
    }
  };

/** Saves all that it can, then rejects if any failed. Calling it again adds only what is missing. */
export const attachPhotos =
  (picked: Picked): AppThunk =>
  async (dispatch) => {
    const failures: unknown[] = [];
    for (const [index, uri] of picked.uris.entries()) {
      const id = picked.ids[index];
      if (id) await dispatch(attachOne(picked, id, uri)).catch((error: unknown) => failures.push(error));
      else
        failures.push(
          new Refusal(`A job takes ${LIMITS.photosPerJobOnPhone} photos. The rest were left out.`),
        );
    }
    await dispatch(offerDraft(DRAFT_KEYS.picker, null));
    if (failures.length > 0)
      throw failures.find((error) => !(error instanceof UnreadablePhoto)) ?? failures[0];
  };

export interface Recovery {
  jobId: string;
  attached: boolean;
}

const readNote = (): AppThunk<PickerNote | null> => (dispatch) =>
  JSON.parse(dispatch(readDraft(DRAFT_KEYS.picker)) ?? 'null') as PickerNote | null;

/** Attaches what the picker returned after a restart. Null if nothing has come, and the note then stays. */
export const collectLatePhotos =
  (): AppThunk<Promise<Recovery | null>> => async (dispatch, _getState, phone) => {
    const note = dispatch(readNote());
    if (!note) return null;
    const { jobId } = note;
    try {
      const uris = await imagesPickedBeforeRestart();
      if (uris.length === 0) return null;
      await dispatch(attachPhotos({ ...note, uris }));
      return { jobId, attached: true };
    } catch (error) {
      phone.faults.record('Attach a photo after a restart', error);
      return { jobId, attached: false };
    }
  };

/** For a start of the app: what became of a pick that was cut short. A missing photo is reported once. */
export const recoverPhotos = (): AppThunk<Promise<Recovery | null>> => async (dispatch) => {
  const recovery = await dispatch(collectLatePhotos());
  const note = dispatch(readNote());
  if (!note || note.reported) return recovery;
  await dispatch(offerDraft(DRAFT_KEYS.picker, JSON.stringify({ ...note, reported: true })));
  return { jobId: note.jobId, attached: false };
};
