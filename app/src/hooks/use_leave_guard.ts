import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmDiscard } from './use_confirm';
import { useNavigate } from './use_navigate';

/** Asks before unsaved typing is left behind. Call the returned function once it is saved, before leaving. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const navigation = useNavigate();
  const saved = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    if (saved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  return () => {
    saved.current = true;
  };
}
