import { pickServices } from './pickServices';

let picked;

/**
 * The same for the screen and the background task. A failure is not remembered, so the next call tries again.
 * @returns {Promise<import('@/state/slice').Services>}
 */
export function appServices() {
  picked ??= pickServices().catch((error) => {
    picked = undefined;
    throw error;
  });
  return picked;
}
