import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useUnloadPrompt } from './useUnloadPrompt';

/** Blocks leaving a screen with unsaved changes until the user confirms. */
export function useDiscardPrompt(hasChanges) {
  const navigation = useNavigation();
  const [isAsking, setAsking] = useState(false);
  const mayLeave = useRef(false);
  useUnloadPrompt(hasChanges);
  usePreventRemove(hasChanges, ({ data }) =>
    mayLeave.current ? navigation.dispatch(data.action) : setAsking(true),
  );

  return {
    isAsking,
    stay: () => setAsking(false),
    leave() {
      if (mayLeave.current) return;
      mayLeave.current = true;
      setAsking(false);
      navigation.goBack();
    },
  };
}
