import AsyncStorage from '@react-native-async-storage/async-storage';
import { openJsonRows } from '@/storage/jsonRows';

let picked;

/** @returns {Promise<import('@/state/slice').Services>} The same for the screen and the background task */
export const appServices = () =>
  (picked ??= Promise.resolve({ now: Date.now, storage: openJsonRows(AsyncStorage, 'user') }));
