import { useEffect, useRef, type RefObject } from 'react';

/** For work that outlasts its screen, whose outcome must then be told in a note. */
export function useOnScreen(): RefObject<boolean> {
  const onScreen = useRef(false);
  useEffect(() => {
    onScreen.current = true;
    return () => void (onScreen.current = false);
  }, []);
  return onScreen;
}
