import AsyncStorage from '@react-native-async-storage/async-storage';
import { openJsonRows } from '@/storage/jsonRows';

/** The services that are real everywhere. Nothing in one storage space can touch another. */
export const deviceServices = (space = 'user') => ({
  now: Date.now,
  storage: openJsonRows(AsyncStorage, space),
});
