import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

let openings = 0;

/** Gives a function that opens the plan editor on a plan that is not saved yet, from anywhere in the app. */
export function useEditNewPlan() {
  const navigation = useNavigation();
  return useCallback(
    (unsaved) => {
      // A new `opening` is a new editor, so one that is open keeps its changes. The list goes beneath.
      const editor = { screen: 'PlanEditor', params: { unsaved, opening: ++openings }, initial: false };
      navigation.navigate('Home', { screen: 'Plans', params: editor }, { pop: true });
    },
    [navigation],
  );
}
