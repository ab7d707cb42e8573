import { createContext, useContext } from 'react';

export const IsTabSelectedContext = createContext(true);

/** False inside a tab other than the selected one. True outside the tabs, such as in an editor. */
export function useIsTabSelected(): boolean {
  return useContext(IsTabSelectedContext);
}
