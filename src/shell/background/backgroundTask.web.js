/** A closed tab runs nothing. */
export const scheduleBackgroundTask = () => {};
