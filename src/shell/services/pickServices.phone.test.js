import { fakeHealthStore } from '@test/fakeHealthStore';
import { fakeWatchSession } from '@test/fakeWatchSession';
import { isRunningInExpoGo, requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import { pickServices } from './pickServices';

const mockLoaded = jest.fn();
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: jest.fn(),
  requireNativeModule: jest.fn(),
}));
jest.mock('react-native-health-connect', () => {
  mockLoaded('react-native-health-connect');
  return {};
});

const OUR_MODULES = { HealthStore: fakeHealthStore(), SystemWeather: {}, WatchLink: fakeWatchSession() };
const kindsOf = ({ health, weather, watch }) => [health.kind, weather.kind, watch.kind];

beforeEach(() => {
  isRunningInExpoGo.mockReturnValue(false);
  requireNativeModule.mockReset().mockImplementation((name) => OUR_MODULES[name]);
});

test('Expo Go runs on stand-ins, and loads nothing that it lacks', async () => {
  isRunningInExpoGo.mockReturnValue(true);
  const { health, weather } = await pickServices();
  expect([health.kind, weather.kind]).toEqual(['sample', 'sample']);
  expect(requireNativeModule).not.toHaveBeenCalled();
  expect(mockLoaded).not.toHaveBeenCalled();
});

test('a phone build never picks a stand-in, nor the other platform’s code', async () => {
  const onIos = Platform.OS === 'ios';
  expect(kindsOf(await pickServices())).toEqual(
    onIos ? ['healthKit', 'system', 'appleWatch'] : ['healthConnect', 'none', 'none'],
  );
  expect(onIos ? mockLoaded : requireNativeModule).not.toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  test('a build that lacks one of our modules fails, and shows no samples in its place', async () => {
    requireNativeModule.mockImplementation((name) => {
      throw new Error(`Cannot find native module '${name}'`);
    });
    await expect(pickServices()).rejects.toThrow('HealthStore');
  });
}
