/** Jan to Dec, as the language and region of `tag` shorten them. */
export function listShortMonthNames(tag) {
  const formatter = new Intl.DateTimeFormat(tag, { month: 'short', timeZone: 'UTC' });
  return Array.from({ length: 12 }, (_, monthIndex) => formatter.format(Date.UTC(2000, monthIndex, 15)));
}
