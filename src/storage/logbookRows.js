import * as v from 'valibot';
import { DISTANCE_KEYS } from '@/domain/records/distances';
import { RECORD_SPORTS, SPORTS } from '@/domain/sports';
import { STORAGE_KEYS } from './keys';
import { PackedWorkout } from './packedWorkout';

const byId = (shape) => v.record(v.string(), shape);
const place = { distanceKey: v.picklist(DISTANCE_KEYS), rank: v.picklist([1, 2, 3]) };
const Choice = v.object({ favourite: v.optional(v.boolean()), leftOut: v.optional(v.boolean()) });

/** A workout's page, good for one version of the analysis and one stamp of the recording. */
const StampedPage = v.object({ version: v.number(), stamp: v.string(), page: v.looseObject({}) });

/** All that a launch shows before it reads any month. */
const Opening = v.object({
  access: v.string(),
  hasKept: v.boolean(),
  newest: v.array(v.object({ ...Choice.entries, workout: PackedWorkout, medals: v.array(v.object(place)) })),
  firstPage: v.nullable(StampedPage),
});

const Head = v.object({
  /** Where the next read of the health store starts, and the last workout that was saved from there. */
  cursor: v.nullable(v.string()),
  lastSavedId: v.nullable(v.string()),
  /** What could be read when that workout was saved. */
  accessKey: v.optional(v.string()),
  /** Logged workouts that the listing under way has passed without giving them. */
  missingIds: v.optional(v.array(v.string())),
  /** The types that the user was asked for, where the health store forgets that. */
  askedTypes: v.optional(v.array(v.string())),
  /** How often each month's row was written, so that a lost row and another tab's writes are noticed. */
  months: byId(v.number()),
  opening: v.nullable(Opening),
});

export const EMPTY_HEAD = { cursor: null, lastSavedId: null, months: {}, opening: null };

const Month = v.array(PackedWorkout);

const Records = v.array(
  v.object({
    ...place,
    sport: v.picklist(RECORD_SPORTS),
    seconds: v.number(),
    workoutId: v.string(),
    startOffsetM: v.number(),
    start: v.number(),
    utcOffsetMin: v.nullable(v.number()),
  }),
);

const KeptIndex = byId(v.object({ name: v.string(), sports: byId(v.nullable(v.picklist(SPORTS))) }));

/** Each cached page's workout id and size, the last used first. */
const PageUse = v.array(v.tuple([v.string(), v.number()]));

const Choices = byId(Choice);

/** The logbook's rows, each of which knows a sound value from a damaged one. */
export function logbookRows(storage) {
  const row = (key, shape) => storage.row(key, (value) => v.is(shape, value));
  return {
    head: row(STORAGE_KEYS.head, Head),
    records: row(STORAGE_KEYS.records, Records),
    choices: row(STORAGE_KEYS.choices, Choices),
    keptIndex: (part) => row(STORAGE_KEYS.keptIndex(part), KeptIndex),
    pageUse: row(STORAGE_KEYS.pageUse, PageUse),
    month: (month) => row(STORAGE_KEYS.month(month), Month),
    page: (workoutId) => row(STORAGE_KEYS.page(workoutId), StampedPage),
  };
}
