import { createContext, use } from 'react';
import type { Me } from '@jobcard/domain';

export const MeContext = createContext<Me | null>(null);

/** The signed-in user and their company. */
export function useMe(): Me {
  const me = use(MeContext);
  if (!me) throw new Error('useMe works only on pages that need a sign-in.');
  return me;
}
