import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { workInBackground } from '../lifecycle';
import { appServices } from '../services/appServices';

const TASK = 'import-workouts';
const EVERY_MINUTES = 60;

// The system may start the app for this task alone, with no screen, so it is defined as the script loads.
defineTask(TASK, async () => {
  const isDone = await workInBackground(await appServices());
  return isDone ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
});

/** Where the system refuses background work, the app still imports each time that it opens. */
export const scheduleBackgroundTask = () =>
  registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES }).catch(() => {});
