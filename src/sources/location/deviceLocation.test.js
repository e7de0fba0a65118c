import * as system from 'expo-location';
import { deviceLocation } from './deviceLocation';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const locate = (mayAsk = true) => deviceLocation.locate({ mayAsk });

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  system.hasServicesEnabledAsync.mockResolvedValue(true);
  system.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  system.getForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
  system.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 52.1, longitude: 4.2 } });
});

test('asks for a coarse position', async () => {
  expect(await locate()).toEqual({ status: 'found', lat: 52.1, lon: 4.2 });
  expect(system.getCurrentPositionAsync).toHaveBeenCalledWith(expect.objectContaining({ accuracy: 2 }));
});

test('a recent position saves waiting for a new one', async () => {
  system.getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: 1, longitude: 2 } });
  expect(await locate()).toMatchObject({ lat: 1, lon: 2 });
  expect(system.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('shows no prompt when it may not ask', async () => {
  expect(await locate(false)).toEqual({ status: 'refused' });
  expect(system.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('tells switched off from refused, on a phone and in a browser', async () => {
  system.getCurrentPositionAsync.mockRejectedValueOnce({ code: 2 }).mockRejectedValueOnce({ code: 1 });
  expect([await locate(), await locate()]).toEqual([{ status: 'off' }, { status: 'refused' }]);
  system.hasServicesEnabledAsync.mockResolvedValue(false);
  expect(await locate()).toEqual({ status: 'off' });
});

test('gives up on a position after 15 seconds', async () => {
  system.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const answer = locate();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await answer).toEqual({ status: 'timedOut' });
});
