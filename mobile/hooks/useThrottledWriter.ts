import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Counted from the first unsaved key and not the last, so steady typing is saved too. */
const WRITE_AFTER_MS = 500;

export interface ThrottledWriter {
  /** Replaces any write that has not begun. */
  schedule(write: () => Promise<void>): void;
  flush(): Promise<void>;
}

function createWriter(): ThrottledWriter {
  let next: (() => Promise<void>) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let writing = Promise.resolve();

  function flush(): Promise<void> {
    clearTimeout(timer);
    if (next) writing = writing.then(next, next);
    [next, timer] = [undefined, undefined];
    return writing;
  }
  return {
    flush,
    schedule(write) {
      next = write;
      timer ??= setTimeout(() => void flush(), WRITE_AFTER_MS);
    },
  };
}

/** Runs writes one at a time: soon after they are scheduled, and at once on leaving the screen or the app. */
export function useThrottledWriter(): ThrottledWriter {
  const [writer] = useState(createWriter);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void writer.flush());
    return () => {
      subscription.remove();
      void writer.flush();
    };
  }, [writer]);
  return writer;
}
