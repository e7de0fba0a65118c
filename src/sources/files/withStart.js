/**
 * Moves a recording whose clock counted from power-on to the time that the user gave. Any other stays as it is.
 * @param {import('@/domain/workout/shapes').Recording} recording
 */
export const withStart = (recording, start) =>
  recording.isUndated ? { ...recording, start, end: start + recording.end - recording.start } : recording;
