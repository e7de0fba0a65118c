import { fireEvent, screen } from '@testing-library/react-native';
import { memoryBackend } from '@test/memoryBackend';
import { eightHundreds, intervalPlan, measured, roundsPlan, timed, times, untilTap } from '@test/plans';
import { openPlans, pass, press } from '@test/plansTab';

const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('acceptance 10: an interval plan with no work block shows an error and is not saved', async () => {
  const plans = await openPlans();
  await press('New');
  await press('Add warm-up');
  await press('Done');
  await press('Save');
  expect(screen.getByText('Add at least one work block.')).toBeOnTheScreen();
  expect(screen.getByText('Give the plan a name.')).toBeOnTheScreen();
  expect(plans()).toEqual([]);
});

test('changing the type and changing back loses nothing, and only heart rate can be indoor', async () => {
  const plans = await openPlans({ plan: eightHundreds() });
  await press(/^Tuesday 800s/);
  await press('Heart rate', 'tab');
  type('Lowest, beats per minute', '140');
  await press('Indoor', 'checkbox');
  await press('Pace', 'tab');
  expect(screen.queryByText('Indoor')).toBeNull();
  await press('Heart rate', 'tab');
  expect(screen.getByLabelText('Lowest, beats per minute')).toHaveDisplayValue('140');
  expect(screen.getByRole('checkbox', { name: 'Indoor' })).toBeChecked();
  await press('Intervals', 'tab');
  await press('Save');
  expect(plans()).toMatchObject([{ ...eightHundreds(), revision: 1 }]);
});

test('a pace is typed as minutes and seconds on a keypad, the fastest first', async () => {
  const plans = await openPlans();
  await press('New');
  await press('Pace', 'tab');
  type('Name', 'Steady');
  expect(screen.getByLabelText('Fastest, seconds')).toHaveProp('inputMode', 'numeric');
  type('Fastest, minutes', '4');
  type('Slowest, minutes', '3');
  type('Slowest, seconds', '50');
  await press('Save');
  expect(screen.getByText('Make this slower than the fastest pace.')).toBeOnTheScreen();
  type('Slowest, minutes', '4');
  await press('Save');
  expect(plans()).toMatchObject([{ type: 'pace', targetLow: 240, targetHigh: 290, blocks: [] }]);
  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('leaving asks first, but only if something has changed', async () => {
  const plans = await openPlans({ plan: eightHundreds() });
  await press(/^Tuesday 800s/);
  await press(/^Work, 800 metres/);
  await press('Done');
  await press('Cancel');
  await press(/^Tuesday 800s/);
  type('Name', 'Changed');
  await press('Cancel');
  await press('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Changed');
  await press('Cancel');
  await press('Discard');
  expect(screen.queryByLabelText('Name')).toBeNull();
  expect(plans()[0].name).toBe('Tuesday 800s');
});

test('a failed save keeps the editor open, says why, and can be tried again', async () => {
  const backend = memoryBackend();
  const plans = await openPlans({ backend });
  await press('New');
  await press(/^Tempo run/);
  const full = jest.spyOn(backend, 'setItem').mockRejectedValue(new Error('full'));
  await press('Save');
  expect(screen.getByText(/Storage may be full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tempo run');
  full.mockRestore();
  await press('Save');
  expect(plans()).toMatchObject([{ name: 'Tempo run' }]);
});

test('a block is duplicated and deleted in its sheet, which asks before it drops what was typed', async () => {
  await openPlans({ plan: eightHundreds() });
  await press(/^Tuesday 800s/);
  await press(/^Recovery, 2 minutes/);
  type('Time, minutes', '');
  type('Time, seconds', '90');
  await press('Close');
  await press('Keep editing');
  await press('Duplicate');
  expect(screen.getAllByText('1:30')).toHaveLength(2);
  await press(/^Warm-up, 15 minutes/);
  await press('Delete');
  expect(screen.getByLabelText('19 steps')).toBeOnTheScreen();
});

describe('the editor never changes a workout behind the user’s back', () => {
  async function edit(plan, options) {
    const plans = await openPlans({ plan, ...options });
    await press(RegExp(`^${plan.name}`));
    return plans;
  }

  async function choose(name) {
    await press(name, 'menuitem');
    await pass(1000);
  }

  test('a new block that becomes a recovery leaves the work’s target behind', async () => {
    const plans = await edit(eightHundreds());
    await press('Add block');
    await press('Recovery', 'tab');
    await press('Done');
    await press('Save');
    expect(plans()[0].blocks[3]).toMatchObject({ kind: 'recovery', targetKind: null, targetLow: null });
  });

  test.each([
    ['Repeats of set 1', '0', 'Repeat a set 1 to 50 times.'],
    ['Repeats of set 1', '', 'Repeat a set 1 to 50 times.'],
    ['Rounds with set 1', '', 'Enter 1 to 50 rounds.'],
  ])('%s as %j is an error, and nothing is saved', async (field, text, error) => {
    const plans = await edit(roundsPlan());
    type(field, text);
    expect(screen.getByText(error)).toBeOnTheScreen();
    await press('Save');
    expect(screen.getByLabelText(field)).toHaveDisplayValue(text);
    expect(plans()).toMatchObject([{ ...roundsPlan(), revision: 1 }]);
  });

  test('saving an interval plan as another type asks first', async () => {
    const plans = await edit(eightHundreds());
    await press('Heart rate', 'tab');
    await press('Under', 'tab');
    type('Under, beats per minute', '145');
    await press('Save');
    await press('Keep editing');
    expect(plans()[0].blocks).toHaveLength(4);
    await press('Save');
    await press('Delete the blocks and save');
    expect(plans()).toMatchObject([
      { type: 'hr', targetLow: 60, targetHigh: 145, openEnd: 'low', blocks: [] },
    ]);
  });

  test('a deleted set comes back with Undo, which is withdrawn once it would lose a later change', async () => {
    await edit(eightHundreds());
    await press(/^Set 1: move/);
    await choose('Delete');
    expect(screen.getByLabelText('2 steps')).toBeOnTheScreen();
    await press('Undo');
    expect(screen.getByLabelText('14 steps')).toBeOnTheScreen();
    await press(/^Warm-up, 15 minutes/);
    await press('Delete');
    expect(screen.getByText('Deleted: Warm-up')).toBeOnTheScreen();
    await press('Repeat set 1 once more');
    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('a chosen sport stays through a classic, without another sport’s paces', async () => {
    const plans = await openPlans();
    await press('New');
    await press('Walking', 'radio');
    await press(/^800s/);
    await press('Save');
    expect(plans()).toMatchObject([{ sport: 'walk', blocks: Array(4).fill({ targetKind: null }) }]);
  });
});

test('a block that is done once has no count until it is repeated', async () => {
  await openPlans();
  await press('New');
  await press(/^Tempo run/);
  expect(screen.queryByText('Repeats')).toBeNull();
  await press('Repeat');
  expect(screen.getByLabelText('Repeats of set 1')).toHaveDisplayValue('2');
});

test('with miles the total is in miles, and says what it leaves out', async () => {
  const sets = [times(1, untilTap('warmup')), times(4, measured('work', 400), timed('recovery', 60))];
  await openPlans({ plan: intervalPlan(sets), locale: 'en-US' });
  await press(/^Tuesday 800s/);
  expect(screen.getByLabelText('0.99 miles of work')).toBeOnTheScreen();
  expect(screen.getByLabelText('Takes more than 4 minutes')).toBeOnTheScreen();
  expect(screen.getByText('Not counted: 1 step that ends when you tap.')).toBeOnTheScreen();
  expect(screen.getByText('The time leaves out 0.99 mi with no pace or speed.')).toBeOnTheScreen();
});
