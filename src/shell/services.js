import { pickServices } from './pickServices';

let picked;

/** @returns {Promise<import('@/state/slice').Services>} The same for the screen and the background task */
export const appServices = () => (picked ??= pickServices());
