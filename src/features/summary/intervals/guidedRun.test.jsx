import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { band, buildGuidedRecording, eightHundred, withJogs } from '@test/guidedRuns';
import { newPhone } from '@test/logbook';
import { renderApp } from '@test/renderApp';
import { runOn } from '@test/scriptedHealth';
import { testServices } from '@test/services';
import { chooseInMenu, shownPage } from '@test/summaryPage';

const mockEditNewPlan = jest.fn();
jest.mock('@/shared/hooks/useEditNewPlan', () => ({ useEditNewPlan: () => mockEditNewPlan }));

async function open(recording) {
  await renderApp({ services: testServices(newPhone([recording])) });
  return shownPage();
}
const openGuided = (...reps) => {
  const { id, start } = runOn(1);
  return open(buildGuidedRecording(withJogs(...reps), { id, start }));
};

test('each rep shows and says how it went against its band', async () => {
  const page = await openGuided(
    eightHundred(235),
    eightHundred(246),
    eightHundred(235, { target: band('hr', null, 145), label: 'Easy' }, { hr: 150 }),
    eightHundred(235, { outcome: 'skipped' }, { distanceM: 100 }),
  );
  const row = (index) => page.getByTestId(`rep-${index}`);
  expect(within(await page.findByTestId('rep-1')).getByTestId('on-target')).toBeOnTheScreen();
  expect(page.getAllByTestId('on-target')).toHaveLength(1);
  expect(row(1)).toHaveAccessibleName(
    /Target: 3 minutes 50 per kilometre to 4 minutes per kilometre, on target/,
  );
  expect(row(2)).toHaveTextContent(/\+6 s/);
  expect(row(2)).toHaveAccessibleName(/6 seconds per kilometre too slow/);
  expect(row(3)).toHaveTextContent(/\+5 bpmEasy · Target: under 145 bpm/);
  expect(row(4)).toHaveTextContent(/skipped/);
});

test('a plan made from a guided run asks for the same again', async () => {
  const easy = { target: band('hr', null, 145), label: 'Easy', goal: null };
  await openGuided(eightHundred(250), eightHundred(250, { outcome: 'skipped' }), eightHundred(300, easy));
  await chooseInMenu('Make a plan from this');
  await waitFor(() => expect(mockEditNewPlan).toHaveBeenCalled());
  expect(mockEditNewPlan.mock.lastCall[0]).toMatchObject({
    name: '3 efforts',
    blocks: [
      { kind: 'warmup' },
      { kind: 'work', amount: 800, repeats: 2, targetLow: 230, targetHigh: 240 },
      { kind: 'recovery', amount: 120 },
      { kind: 'work', measure: 'open', label: 'Easy', targetKind: 'hr', targetHigh: 145, openEnd: 'low' },
    ],
  });
});

test('a steady run makes no plan', async () => {
  fireEvent.press((await open(runOn(1))).getByTestId('summary-menu'));
  await screen.findByRole('menuitem', { name: 'Share' });
  expect(screen.queryByRole('menuitem', { name: 'Make a plan from this' })).toBeNull();
});
