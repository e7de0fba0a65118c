// Schema 1 is release 1.0.0. These lists are its format, so they never change.

const VALUES =
  'id sourceId sourceName sport start end utcOffsetMin activeSeconds distanceM elevationGainM avgHr stamp stated efforts';
const FLAG_BITS = 'indoor fromWatch hasRoute kept unread';
const HOUR_VALUES = 'tempC windMs windFromDeg feelsC precipMm uvIndex gustMs';

const [values, flags, hourColumns] = [VALUES, FLAG_BITS, HOUR_VALUES].map((names) => names.split(' '));

/** A workout was its values, then its flags as one number, then its weather. */
function spreadFlags(row) {
  const [bits, weather] = row.slice(values.length);
  return [...row.slice(0, values.length), ...flags.map((_, bit) => (bits >> bit) & 1), weather];
}

export const FROM_SCHEMA_1 = {
  month: (rows) => ({ columns: [...values, ...flags, 'weather'], hourColumns, rows: rows.map(spreadFlags) }),

  // Its cursor does not say which types were allowed, so the health store is read once more from the start.
  head: ({ months }) => ({ months, snapshot: null }),

  page: ({ page, ...stamps }) => ({ ...stamps, detail: page }),
};
