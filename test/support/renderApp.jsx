import { act, render } from '@testing-library/react-native';
import { AppFrame } from '@/shell/AppFrame';
import { AppProviders } from '@/shell/AppProviders';
import { prepareState } from '@/shell/lifecycle';
import { getSettingsStore } from '@/state/settings/settings';
import { speak } from './locales';
import { testServices } from './services';

/** Draws one screen or stack inside the app's providers. */
export async function renderInApp(element, { services = testServices(), locale } = {}) {
  await speak(locale);
  render(<AppProviders services={services}>{element}</AppProviders>);
  await act(async () => {});
  return services;
}

/** Launches the whole app, past its welcome unless this is a `firstLaunch`. */
export async function renderApp({ services = testServices(), locale, firstLaunch = false } = {}) {
  await speak(locale);
  if (!firstLaunch) await getSettingsStore(services).getState().change({ healthAsked: true });
  await prepareState(services);
  render(<AppFrame services={services} />);
  await act(async () => {});
  return services;
}
