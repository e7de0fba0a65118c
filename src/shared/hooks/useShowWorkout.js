import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Gives a function that goes to a workout's page, from anywhere in the app. */
export function useShowWorkout() {
  const navigation = useNavigation();
  return useCallback(
    (id) => {
      const page = { screen: 'Workouts', params: { id }, pop: true };
      navigation.navigate('Home', { screen: 'Summary', params: page }, { pop: true });
    },
    [navigation],
  );
}
