import { useState } from 'react';

export interface Paging {
  /** The cursor of the page on show, for the query. */
  after: string | undefined;
  pageNumber: number;
  forward: (next: string) => void;
  back: () => void;
}

/** Walks a list that the server pages. A new `filter` starts again from the first page. */
export function usePaging(filter: unknown = null): Paging {
  const key = JSON.stringify(filter);
  const [walked, setWalked] = useState({ key, cursors: [] as string[] });
  if (walked.key !== key) setWalked({ key, cursors: [] });
  const cursors = walked.key === key ? walked.cursors : [];
  return {
    after: cursors.at(-1),
    pageNumber: cursors.length + 1,
    forward: (next) => setWalked({ key, cursors: [...cursors, next] }),
    back: () => setWalked({ key, cursors: cursors.slice(0, -1) }),
  };
}
