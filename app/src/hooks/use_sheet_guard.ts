import { createContext, use, useLayoutEffect } from 'react';

export const SheetGuard = createContext<(unsaved: boolean) => void>(() => undefined);

/** Makes the sheet around a form ask before it closes on unsaved typing. */
export function useSheetGuard(unsaved: boolean): void {
  const setUnsaved = use(SheetGuard);
  useLayoutEffect(() => {
    setUnsaved(unsaved);
    return () => setUnsaved(false);
  }, [setUnsaved, unsaved]);
}
