import AsyncStorage from '@react-native-async-storage/async-storage';
import { deviceLocation } from '@/sources/location/deviceLocation';
import { openJsonRows } from '@/storage/jsonRows';
import { openKeptFiles } from '@/storage/keptFiles';

/** The services that are real everywhere. Nothing in one storage space can touch another. */
export const deviceServices = (space = 'user') => ({
  now: Date.now,
  location: deviceLocation,
  storage: openJsonRows(AsyncStorage, space),
  keptFiles: openKeptFiles(space),
  keptDetails: openKeptFiles(`${space}-details`),
});
