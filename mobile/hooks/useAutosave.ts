import { useRef, useState } from 'react';
import { offerDraft, writeDraft } from '../store/draftThunks';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { notSaved } from '../utils/failures';
import { toast } from '../utils/toast';
import { useIsMounted } from './useIsMounted';
import { useThrottledWriter } from './useThrottledWriter';

export type SaveStatus =
  /** `unfinished` text is kept as a draft, and is not yet on the card. */
  { state: 'untouched' | 'saving' | 'saved' | 'unfinished' } | { state: 'failed'; message: string };

interface Options {
  draftKey: string;
  /** Puts the text on the card. Unfinished text must leave no earlier value standing there. */
  save(text: string): Promise<void>;
  isFinished?(text: string): boolean;
}

export interface Autosave {
  status: SaveStatus;
  /** Whether the input should show the card's value: it is neither being typed in nor unsaved. */
  followsCard: boolean;
  /** For typing: saves within a second. */
  type(text: string): void;
  /** For a tap or a retry: saves at once. */
  commit(text: string): void;
  blur(): void;
}

/** Saves an input as it changes. Text that cannot go on the card is kept as a draft. */
export function useAutosave({ draftKey, save, isFinished = () => true }: Options): Autosave {
  const dispatch = useAppDispatch();
  const writer = useThrottledWriter();
  const draft = useAppSelector((state) => state.drafts[draftKey]);
  const [typing, setTyping] = useState(false);
  const [status, setStatus] = useState<SaveStatus>(() => {
    if (draft === undefined) return { state: 'untouched' };
    return isFinished(draft) ? { state: 'failed', message: 'Not saved yet.' } : { state: 'unfinished' };
  });
  const edits = useRef(0);
  const isMounted = useIsMounted();

  async function write(text: string): Promise<SaveStatus> {
    const finished = isFinished(text);
    try {
      if (!finished) await dispatch(writeDraft(draftKey, text));
      await save(text);
    } catch (error) {
      await dispatch(offerDraft(draftKey, text));
      const message = notSaved(error);
      if (!isMounted()) toast('danger', message);
      return { state: 'failed', message };
    }
    if (finished) await dispatch(offerDraft(draftKey, null));
    return { state: finished ? 'saved' : 'unfinished' };
  }

  function type(text: string): void {
    const edit = ++edits.current;
    setTyping(true);
    setStatus({ state: 'saving' });
    writer.schedule(async () => {
      const outcome = await write(text);
      if (edit === edits.current) setStatus(outcome);
    });
  }

  function blur(): void {
    setTyping(false);
    void writer.flush();
  }

  return {
    status,
    followsCard: !typing && (status.state === 'untouched' || status.state === 'saved'),
    type,
    blur,
    commit(text) {
      type(text);
      blur();
    },
  };
}
