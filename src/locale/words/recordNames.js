import { hasRaceName, RECORD_METRES } from '@/domain/records/distances';
import { currentFormat, t } from '../i18n';

/** "10 km", "Marathon", or for a ride "42.2 km". */
export const nameRecordDistance = (distanceKey, sport) =>
  hasRaceName(distanceKey, sport)
    ? t(`common:recordDistance.${distanceKey}`)
    : currentFormat().roundDistance(RECORD_METRES[distanceKey], 'km', 1).text;
