import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Whether this screen is the one in front, in an app that is not in the background. */
export function useIsViewed() {
  const [isAway, setAway] = useState(AppState.currentState === 'background');
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => setAway(state === 'background'));
    return () => subscription.remove();
  }, []);
  return useIsFocused() && !isAway;
}
