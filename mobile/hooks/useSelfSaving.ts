import { useRef, useState } from 'react';
import { offerDraft, readDraft, writeDraft } from '../store/draftThunks';
import { useAppDispatch } from '../store/hooks';
import { notSaved } from '../utils/failures';
import { toast } from '../utils/toast';
import { useIsMounted } from './useIsMounted';
import { useSteadyWriter } from './useSteadyWriter';

export type SaveStatus =
  /** `unfinished` text is kept as a draft, and is not yet on the card. */
  { state: 'untouched' | 'saving' | 'saved' | 'unfinished' } | { state: 'failed'; message: string };

interface Options {
  /** What the card holds. */
  stored: string;
  draftKey: string;
  /** Puts the text on the card. Unfinished text must leave no earlier value standing there. */
  save(text: string): Promise<void>;
  isFinished?(text: string): boolean;
}

export interface SelfSaving {
  text: string;
  status: SaveStatus;
  /** From a keystroke until the input is left. */
  typing: boolean;
  /** For typing: saves within a second. */
  type(text: string): void;
  /** For a tap or a retry: saves at once. */
  commit(text: string): void;
  blur(): void;
}

/** A tap that is stored sooner than this goes straight to "Saved", with no flash of "Saving…". */
const INSTANT_MS = 40;

const LEFT_UNSAVED: SaveStatus = { state: 'failed', message: 'Not saved yet.' };

/** An input that saves itself. It follows the card, except while it is being typed in or is unsaved. */
export function useSelfSaving({ stored, draftKey, save, isFinished = () => true }: Options): SelfSaving {
  const dispatch = useAppDispatch();
  const writer = useSteadyWriter();
  const [typed, setTyped] = useState(() => dispatch(readDraft(draftKey)));
  const [typing, setTyping] = useState(false);
  const [status, setStatus] = useState<SaveStatus>(() => {
    if (typed === undefined) return { state: 'untouched' };
    return isFinished(typed) ? LEFT_UNSAVED : { state: 'unfinished' };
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

  function edit(text: string, stillTyping: boolean): void {
    const edition = ++edits.current;
    const show = (next: SaveStatus): void => {
      if (edition !== edits.current) return;
      setTyped(text);
      setStatus(next);
    };
    setTyping(stillTyping);
    if (stillTyping) show({ state: 'saving' });
    const slow = stillTyping ? undefined : setTimeout(() => show({ state: 'saving' }), INSTANT_MS);
    writer.schedule(async () => {
      const outcome = await write(text);
      clearTimeout(slow);
      show(outcome);
    });
    if (!stillTyping) void writer.flush();
  }

  return {
    text: typed === undefined || (status.state === 'saved' && !typing) ? stored : typed,
    status,
    typing,
    type: (text) => edit(text, true),
    commit: (text) => edit(text, false),
    blur() {
      setTyping(false);
      void writer.flush();
    },
  };
}
