import { advance, AT_START, getGuidance, skipStep } from './guidance';
import { cases, plans } from './guidanceCases.json';
import { expandSteps } from './sets';

const roughly = (expected) =>
  Object.fromEntries(
    Object.entries(expected).map(([name, value]) => [
      name,
      typeof value === 'number' ? expect.closeTo(value, 4) : value,
    ]),
  );

test.each(cases)('$name', ({ plan, moves, taps }) => {
  const steps = expandSteps(plans[plan]);
  const felt = [];
  let progress = AT_START;
  for (const move of moves) {
    for (let time = 0; time < move.times; time++) {
      progress = move.skip ? skipStep(steps, progress) : advance(steps, progress, move.tick);
      if (progress.tap) felt.push({ at: progress.seconds, tap: progress.tap });
    }
    const shown = getGuidance(steps, progress);
    expect({ ...progress, ...shown, next: shown.next?.kind ?? null }).toMatchObject(
      roughly(move.expect ?? {}),
    );
  }
  expect(felt).toEqual(taps);
});
