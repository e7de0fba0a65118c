import * as v from 'valibot';
import { Choices, KeptIndex } from '@/storage/logbookRows';

// A backup is a ZIP of the manifest, the weather in parts, and the kept files under their own names.

export { MANIFEST_NAME } from '@/sources/files/archive/manifestName';
export const WEATHER_FOLDER = 'weather/';
export const KEPT_FOLDER = 'kept/';

/** Its parts are as storage holds them in that `schema`, so the same migrations bring them up to date. */
export const Manifest = v.object({
  schema: v.pipe(v.number(), v.integer(), v.minValue(1)),
  files: KeptIndex,
  choices: Choices,
  settings: v.looseObject({}),
  plans: v.array(v.looseObject({ id: v.string(), updatedAt: v.number() })),
});

const figure = v.nullable(v.number());

/** Each workout's hours, by its id. */
export const WeatherById = v.record(
  v.string(),
  v.pipe(v.array(v.objectWithRest({ hour: v.pipe(v.string(), v.isoTimestamp()) }, figure)), v.nonEmpty()),
);

export const encodeJson = (value) => new TextEncoder().encode(JSON.stringify(value));
export const decodeJson = (bytes) => JSON.parse(new TextDecoder().decode(bytes));
