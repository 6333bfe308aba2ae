import { LIMITS } from '@jobcard/domain';
import type { AppThunk } from '.';
import { Refusal } from '../services/engine';
import { newId } from '../services/platform/ids';
import { imagesPickedBeforeRestart, pickImages, type PhotoSource } from '../services/platform/photoPicker';
import { withShrunkPhoto } from '../services/platform/photoShrinker';
import { DRAFT_KEYS } from '../utils/draftKeys';
import { offerDraft, readDraft } from './draftThunks';
import { capture, selectJob } from './jobsSlice';

/** Noted before the picker opens, since Android may kill the app behind it. */
interface PickerNote {
  jobId: string;
  /** One for each photo that there is room for, so that attaching twice adds nothing. */
  ids: string[];
}

export type Picked = PickerNote & { uris: string[] };

export const pickPhotos =
  (jobId: string, source: PhotoSource): AppThunk<Promise<Picked>> =>
  async (dispatch, getState) => {
    const room = LIMITS.photosPerJobOnPhone - (selectJob(getState(), jobId)?.card.photos.length ?? 0);
    const note: PickerNote = { jobId, ids: Array.from({ length: room }, newId) };
    await dispatch(offerDraft(DRAFT_KEYS.picker, JSON.stringify(note)));
    try {
      return { ...note, uris: await pickImages(source, room) };
    } catch {
      await dispatch(offerDraft(DRAFT_KEYS.picker, null));
      throw new Refusal(
        source === 'camera'
          ? 'The camera could not be opened. Choose a photo from the gallery.'
          : 'That could not be opened as a photo. Choose another.',
      );
    }
  };

const attachOne =
  (jobId: string, id: string, uri: string): AppThunk =>
  async (dispatch, getState) => {
    const card = selectJob(getState(), jobId)?.card;
    if (card?.photos.some((photo) => photo.id === id) || card?.voidedIds.includes(id)) return;
    try {
      await withShrunkPhoto(uri, (sourceUri) => dispatch(capture('addPhoto', jobId, { id, sourceUri })));
    } catch (error) {
      throw error instanceof Refusal
        ? error
        : new Refusal('A photo could not be read. Take or choose it again.');
    }
  };

/** Saves all that it can, then rejects with the first failure. Calling it again adds only what is missing. */
export const attachPhotos =
  ({ jobId, ids, uris }: Picked): AppThunk =>
  async (dispatch) => {
    const failures: unknown[] = [];
    for (const [index, uri] of uris.entries()) {
      const id = ids[index];
      if (id) await dispatch(attachOne(jobId, id, uri)).catch((error: unknown) => failures.push(error));
      else
        failures.push(
          new Refusal(`A job takes ${LIMITS.photosPerJobOnPhone} photos. The rest were left out.`),
        );
    }
    await dispatch(offerDraft(DRAFT_KEYS.picker, null));
    if (failures.length > 0) throw failures[0];
  };

export interface Recovery {
  jobId: string;
  attached: boolean;
}

/** Finishes a pick that a restart cut short. Null when there was none, or it was cancelled. */
export const recoverPhotos = (): AppThunk<Promise<Recovery | null>> => async (dispatch) => {
  const noted = dispatch(readDraft(DRAFT_KEYS.picker));
  if (!noted) return null;
  const note = JSON.parse(noted) as PickerNote;
  const uris = await imagesPickedBeforeRestart().catch(() => null);
  const attached = await dispatch(attachPhotos({ ...note, uris: uris ?? [] })).then(
    () => uris !== null,
    () => false,
  );
  return uris?.length === 0 ? null : { jobId: note.jobId, attached };
};
