import { createContext, useContext } from 'react';

export const BehindLockContext = createContext(false);

/** True for content that the Lock screen hides. It must neither take input nor be spoken. */
export function useIsBehindLock(): boolean {
  return useContext(BehindLockContext);
}
