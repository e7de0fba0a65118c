import { RECORD_METRES } from '@/domain/records/distances';
import { getSportTraits } from '@/domain/sports';
import { currentFormat, t } from './i18n';

/** "10 km" or "Marathon". Only on foot are there marathons: a ride has "42.2 km". */
export const nameRecordDistance = (distanceKey, sport) =>
  getSportTraits(sport).onFoot
    ? t(`common:recordDistance.${distanceKey}`)
    : currentFormat().roundDistance(RECORD_METRES[distanceKey], 'km', 1).text;
