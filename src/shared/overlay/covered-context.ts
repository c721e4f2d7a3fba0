import { createContext, use } from 'react';

export const CoveredContext = createContext(false);

/** True under the lock screen, where a component must not speak, take focus or handle input. */
export function useIsCovered(): boolean {
  return use(CoveredContext);
}
