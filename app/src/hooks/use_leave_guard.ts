import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirm } from './use_confirm';
import { useNavigate } from './use_navigate';

/** Asks before unsaved typing is left behind. Call the returned function once it is saved, before leaving. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const navigation = useNavigate();
  const saved = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    const question = {
      title: 'Discard your changes?',
      message: 'What you entered has not been saved.',
      action: 'Discard',
      cancel: 'Keep editing',
      danger: true,
    };
    if (saved.current || (await confirm(question))) navigation.dispatch(data.action);
  });
  return () => {
    saved.current = true;
  };
}
