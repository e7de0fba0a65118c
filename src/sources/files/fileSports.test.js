import { isIndoorName } from './fileSports';

test.each([
  'Pool Swim',
  'pool_swim',
  'PoolSwim',
  'POOL',
  'Spinning',
  'indoorCycling',
  'lap_swimming',
  'TrainerRoad',
  'MyWhoosh',
])('%s is indoors', (name) => expect(isIndoorName(name)).toBe(true));

test.each(['Liverpool club app', 'BLACKPOOL 10K', 'Poole Runners', 'Aspinall GPS', 'Spinnaker'])(
  '%s is not',
  (name) => expect(isIndoorName(name)).toBe(false),
);
