/**
 * A question put to the whole log, one workout at a time, so that its caller can pause between them.
 * @template Answer
 * @typedef {object} LogScan
 * @property {(workout: object) => void} add Takes the workouts that show, newest first
 * @property {() => Answer} finish
 */

/**
 * Runs a scan in one go.
 * @type {<Answer>(scan: LogScan<Answer>, workouts: object[]) => Answer}
 */
export function runScan(scan, workouts) {
  workouts.forEach((workout) => scan.add(workout));
  return scan.finish();
}
