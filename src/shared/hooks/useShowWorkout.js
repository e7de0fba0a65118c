import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/**
 * Gives a function that goes to a workout's page, from anywhere in the app, and can mark a stretch of it.
 * @returns {(id: string, marked?: import('@/domain/workout/shapes').Selection) => void}
 */
export function useShowWorkout() {
  const navigation = useNavigation();
  return useCallback(
    (id, marked) => {
      const page = { screen: 'Workouts', params: { id, marked }, pop: true };
      navigation.navigate('Home', { screen: 'Summary', params: page }, { pop: true });
    },
    [navigation],
  );
}
