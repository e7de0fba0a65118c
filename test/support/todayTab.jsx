import { act, fireEvent, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@/domain/measures';
import { getSettingsStore } from '@/state/settings/settings';
import { forecastFrom } from './forecasts';
import { renderInApp } from './renderApp';
import { testServices } from './services';
import { TodayStack } from '@/features/today/TodayStack';

export const HERE = { status: 'found', lat: 52.36, lon: 4.87 };
export const at = (time, day = '06') => Date.parse(`2027-07-${day}T${time}+02:00`);
export const press = (role, name) => act(async () => fireEvent.press(screen.getByRole(role, { name })));
export const wait = (minutes) => act(() => jest.advanceTimersByTimeAsync(minutes * MINUTE_MS));
export const card = () => screen.getByTestId('when-to-go');

/** Opens Today at `now`, on a forecast whose hours count from midnight. */
export async function openToday({
  now = at('14:05'),
  changeAt,
  answer,
  place = HERE,
  kind = 'system',
  backend,
  locale,
} = {}) {
  jest.useFakeTimers({ now });
  const forecast = jest.fn(answer ?? (async () => forecastFrom('2027-07-06T00:00+02:00', changeAt, 48)));
  const locate = jest.fn(async () => place);
  const weather = { kind, forecast, getAttribution: async () => null };
  const services = testServices({ backend, now: () => Date.now(), weather, location: { locate } });
  await getSettingsStore(services).getState().load();
  await renderInApp(<TodayStack />, { services, locale });
  return { forecast, locate };
}
