import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { newPhone } from '@test/logbook';
import { renderApp } from '@test/renderApp';
import { runOn } from '@test/scriptedHealth';
import { testServices } from '@test/services';
import { chooseInMenu } from '@test/summaryPage';
import { PRIVACY_URL } from '../../../plugins/withPrivacyLink';
import { buildPolicy } from './policy';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const followLink = async () => fireEvent.press(await screen.findByRole('link', { name: 'Your data' }));
const policyHeading = () => screen.findByRole('heading', { name: 'What leaves this device' });
const unasked = (kind = 'healthKit') =>
  testServices(newPhone([], { kind, getAccess: async () => 'unasked' }));

test.each([
  [
    'an iPhone',
    ['healthKit', 'system', 'appleWatch'],
    { mapProvider: 'apple' },
    ['healthKit files location guidedRuns', 'weather appleMap watch exports', 'log kept onPhone'],
  ],
  [
    'Android with a map',
    ['healthConnect', 'none', 'none'],
    { mapProvider: 'google' },
    ['healthConnect files', 'googleMap exports', 'log kept onPhone'],
  ],
  [
    'Android without a map',
    ['healthConnect', 'none', 'none'],
    { mapProvider: null },
    ['healthConnect files', 'exports', 'log kept onPhone'],
  ],
  [
    'a browser',
    ['sample', 'sample', 'sample'],
    { isBrowser: true, mapProvider: null },
    ['sample files location', 'exports', 'log kept inBrowser'],
  ],
])('on %s the policy names only what happens there', (_, kinds, platform, expected) => {
  const [health, weather, watch] = kinds.map((kind) => ({ kind }));
  const policy = buildPolicy({ health, weather, watch }, platform);
  expect(policy.map(({ points }) => points.join(' '))).toEqual(expected);
});

test.each([
  ['healthKit', 'Apple Health'],
  ['healthConnect', 'Health Connect'],
])('onboarding on %s names %s, and opens the policy without asking for access', async (kind, name) => {
  const services = await renderApp({ services: unasked(kind), firstLaunch: true });
  expect(screen.getByText(new RegExp(`heart rate from ${name}\\.`))).toBeOnTheScreen();

  await followLink();
  expect(await screen.findByText(name)).toBeOnTheScreen();
  expect(screen.queryAllByText('To Apple Maps')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  await press('Back');
  expect(await screen.findByRole('button', { name: 'Allow health access' })).toBeOnTheScreen();
  expect(services.health.requestAccess).not.toHaveBeenCalled();
});

test('the summary’s menu opens it', async () => {
  await renderApp({ services: testServices(newPhone([runOn(1)])) });
  await chooseInMenu('Your data');
  expect(await policyHeading()).toBeOnTheScreen();
});

test.each([
  ['the blocker', { getAccess: async () => 'denied' }, 'Health access is off'],
  ['the empty log', {}, /No workouts yet/],
  ['a failed read', { listWorkouts: () => Promise.reject(new Error('no')) }, /could not be read/],
])('%s opens it', async (_, health, text) => {
  await renderApp({ services: testServices(newPhone([], health)) });
  await screen.findByText(text);
  await followLink();
  expect(await policyHeading()).toBeOnTheScreen();
});

describe('Health Connect’s privacy link', () => {
  test('starts the app on the policy, also before onboarding', async () => {
    Linking.getInitialURL.mockResolvedValueOnce(PRIVACY_URL);
    await renderApp({ services: unasked('healthConnect'), firstLaunch: true });
    expect(await policyHeading()).toBeOnTheScreen();
    await press('Back');
    expect(await screen.findByRole('button', { name: 'Allow health access' })).toBeOnTheScreen();
  });

  test('opens the policy in a running app, and no other link does', async () => {
    Linking.addEventListener.mockClear();
    await renderApp();
    const receive = (url) =>
      act(async () => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));

    await receive('runninglogwatch://other');
    expect(screen.queryByTestId('your-data')).toBeNull();
    await receive(PRIVACY_URL);
    expect(await policyHeading()).toBeOnTheScreen();
  });
});
