import { useState } from 'react';

interface Toggles {
  ids: ReadonlySet<string>;
  toggle: (id: string) => void;
  set: (ids: string[]) => void;
}

/** A set of ids behind a column of checkboxes. */
export function useToggles(): Toggles {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  return {
    ids,
    toggle(id) {
      const next = new Set(ids);
      if (!next.delete(id)) next.add(id);
      setIds(next);
    },
    set: (all) => setIds(new Set(all)),
  };
}
