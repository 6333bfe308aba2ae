import type { AppThunk } from '.';

export const readDraft =
  (key: string): AppThunk<string | undefined> =>
  (_dispatch, _getState, phone) =>
    phone.drafts.get(key);

/** Null removes it. */
export const writeDraft =
  (key: string, value: string | null): AppThunk =>
  (_dispatch, _getState, phone) =>
    phone.drafts.set(key, value);

/** For a draft that nothing calls saved. If storage refuses it, it still lasts until the app closes. */
export const offerDraft =
  (key: string, value: string | null): AppThunk =>
  (dispatch) =>
    dispatch(writeDraft(key, value)).catch(() => undefined);
