import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { newPhone, startApp } from '@test/logbook';
import { runOn } from '@test/scriptedHealth';
import { testServices } from '@test/services';
import { SourceBusy } from '@/sources/contracts';
import { scheduleBackgroundTask } from './backgroundTask';
import { appServices } from '../services/appServices';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('../services/appServices');

const [[name, task]] = defineTask.mock.calls;

function runInBackground(phone) {
  appServices.mockResolvedValue(testServices({ ...phone, watch: { kind: 'none' } }));
  return task();
}

test('imports with no screen, so that the next launch opens on the new workout and its medals', async () => {
  const phone = newPhone([runOn(1)]);
  expect(await runInBackground(phone)).toBe(BackgroundTaskResult.Success);
  expect((await startApp(phone)).entry('run-1').medals).toHaveLength(3);
});

test('fails on a locked phone, and keeps what is known', async () => {
  const phone = newPhone([runOn(1)]);
  await runInBackground(phone);
  phone.health.listWorkouts.mockRejectedValue(new SourceBusy());
  expect(await runInBackground(phone)).toBe(BackgroundTaskResult.Failed);
  expect((await startApp(phone)).ids()).toEqual(['run-1']);
});

test('is registered under its name, and a refusal is no fault', async () => {
  registerTaskAsync.mockRejectedValue(new Error('Background refresh is off'));
  await scheduleBackgroundTask();
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 60 });
});
