import * as v from 'valibot';
import { DISTANCE_KEYS } from '@/domain/records/distances';
import { RECORD_SPORTS, SPORTS } from '@/domain/sports';
import { STORAGE_KEYS } from './keys';
import { WorkoutTableShape } from './workoutTable';

const byId = (shape) => v.record(v.string(), shape);
const place = { distanceKey: v.picklist(DISTANCE_KEYS), rank: v.picklist([1, 2, 3]) };
const effort = { ...place, seconds: v.number(), startOffsetM: v.number() };
const Medal = v.object({ ...effort, marginS: v.nullable(v.number()) });
const isOn = v.optional(v.boolean());
const text = v.optional(v.string());
const Choice = v.object({ favourite: isOn, leftOut: isOn, preferred: isOn, title: text, note: text });

/** A workout's detail, good for one version of the analysis and one stamp of the recording. */
export const StampedDetail = v.object({ version: v.number(), stamp: v.string(), detail: v.looseObject({}) });

/** All that a launch shows before it reads any month. */
const LaunchSnapshot = v.object({
  access: v.string(),
  hasKept: v.boolean(),
  newest: WorkoutTableShape,
  /** For each of those, what the rest of the log and the user's choices say of it. */
  marks: v.array(v.object({ medals: v.array(Medal), copies: v.array(v.looseObject({})) })),
  firstDetail: v.nullable(StampedDetail),
});

const Head = v.object({
  /** How often each month's row was written, so that a lost row and another tab's writes are noticed. */
  months: byId(v.number()),
  snapshot: v.nullable(LaunchSnapshot),
});

export const EMPTY_HEAD = { months: {}, snapshot: null };

/** @typedef {v.InferOutput<typeof Bookmark>} Bookmark How far the health store has been read. */
const Bookmark = v.object({
  cursor: v.nullable(v.string()),
  /** The last workout that was saved from the batch at that cursor, and what could be read then. */
  lastSavedId: v.optional(v.string()),
  accessKey: v.optional(v.string()),
  /** Stored workouts that the listing under way has passed without giving them. */
  missingIds: v.optional(v.array(v.string())),
});

const Records = v.array(
  v.object({
    ...effort,
    sport: v.picklist(RECORD_SPORTS),
    workoutId: v.string(),
    start: v.number(),
    utcOffsetMin: v.nullable(v.number()),
  }),
);

/** @typedef {v.InferOutput<typeof KeptFile>} KeptFile */
const KeptFile = v.object({
  /** As it was opened. */
  name: v.string(),
  /** By workout id; null once the user has removed that workout. */
  sports: byId(v.nullable(v.picklist(SPORTS))),
  /** The start that the user gave to each workout whose clock was not set. */
  starts: v.optional(byId(v.number())),
  backedUp: isOn,
});

export const KeptIndex = byId(KeptFile);

/** Each cached detail's workout id and size, the last used first. */
const DetailUse = v.array(v.tuple([v.string(), v.number()]));

export const Choices = byId(Choice);

/** The logbook's rows, each of which can tell a valid value from a damaged one. */
export function logbookRows(storage) {
  const row = (key, shape) => storage.row(key, (value) => v.is(shape, value));
  return {
    head: row(STORAGE_KEYS.head, Head),
    bookmark: row(STORAGE_KEYS.cursor, Bookmark),
    askedTypes: row(STORAGE_KEYS.askedTypes, v.array(v.string())),
    records: row(STORAGE_KEYS.records, Records),
    choices: row(STORAGE_KEYS.choices, Choices),
    keptIndex: (part) => row(STORAGE_KEYS.keptIndex(part), KeptIndex),
    month: (month) => row(STORAGE_KEYS.month(month), WorkoutTableShape),
    detailUse: row(STORAGE_KEYS.detailUse, DetailUse),
    detail: (workoutId) => row(STORAGE_KEYS.detail(workoutId), StampedDetail),
  };
}
