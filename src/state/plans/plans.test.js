import { memoryBackend } from '@test/memoryBackend';
import { eightHundreds, intervalPlan, largestPlan, steadyPlan } from '@test/plans';
import { launch, pass, setUpPlanTests } from '@test/planSync';
import FIRST_RELEASE from '../../../test/releases/1.0.0.json';

const AN_HOUR = 3_600_000;

setUpPlanTests();

describe('saving', () => {
  test('a plan is pending until the watch acknowledges it, and is the same after a restart', async () => {
    const app = await launch();
    expect(await app.save(eightHundreds({ name: ' Tuesday 800s ' }))).toEqual([]);
    expect(app.first().syncState).toBe('pending');
    await pass(1000);
    expect(app.watch.plans.get('intervals')).toMatchObject({ revision: 1, name: 'Tuesday 800s' });

    const again = await app.restart();
    await pass(AN_HOUR);
    expect(again.first()).toMatchObject({ ...eightHundreds(), syncState: 'sent' });
    expect(again.sent).not.toHaveBeenCalled();
  });

  test('acceptance 10: the store refuses an interval plan with no work block', async () => {
    const app = await launch();
    expect(await app.save(intervalPlan([]))).toEqual([{ field: 'blocks', code: 'noWork' }]);
    expect(app.backend.rows.size).toBe(0);
  });

  test('saving without a change makes no revision and sends nothing', async () => {
    const app = await launch();
    await app.save(eightHundreds());
    await pass(1000);
    const before = app.first();
    await app.save(eightHundreds({ name: 'Tuesday 800s ' }));
    await pass(1000);
    expect(app.first()).toBe(before);
    expect(app.sent).toHaveBeenCalledTimes(1);
  });

  test('the plans of 1.0.0 open unchanged, and are sent to the watch again', async () => {
    const rows = Object.entries(FIRST_RELEASE.rows).map(([key, row]) => [
      key,
      row.replace('"pending"', '"sent"'),
    ]);
    const app = await launch({ backend: memoryBackend(new Map(rows)) });
    await pass(1000);
    await pass(1000);
    const { value: stored } = JSON.parse(FIRST_RELEASE.rows['user/plan/intervals']);
    expect(app.first()).toEqual({ ...stored, revision: 2, wording: expect.any(String), syncState: 'sent' });
    expect([...app.watch.plans.values()]).toMatchObject([{ version: 2 }, { version: 2 }]);
  });

  test('a failed write rejects, and leaves the plan as it was', async () => {
    const app = await launch();
    await app.save(steadyPlan());
    app.backend.setItem = () => Promise.reject(new Error('full'));
    await expect(app.save(steadyPlan({ name: 'Edited' }))).rejects.toMatchObject({ code: 'unwritable' });
    expect(await app.remove(app.first())).toBe(false);
    expect(app.first().name).toBe('Steady');
    expect(app.notice().text).toMatch('could not be saved');
  });

  test('plans that cannot be read are a fault, not an empty list, and can be read again', async () => {
    const before = await launch();
    await before.save(steadyPlan());
    const backend = memoryBackend(before.backend.rows);
    jest.spyOn(backend, 'getItem').mockRejectedValueOnce(new Error('locked'));
    const app = await before.restart({ backend });
    expect(app.state().status).toBe('failed');
    await app.open();
    expect(app.state()).toMatchObject({ status: 'ready', plans: [{ name: 'Steady' }] });
  });

  test('one damaged plan costs no other', async () => {
    const app = await launch();
    await app.save(steadyPlan());
    await app.save(eightHundreds());
    app.backend.rows.set('user/plan/steady', '{"schema":1,"val');
    expect((await app.restart()).state().plans).toMatchObject([{ id: 'intervals' }]);
  });

  test('200 of the largest plans make no row over 256 KB, and fit a browser’s 5 MB', async () => {
    const app = await launch();
    for (let index = 0; index < 200; index++) await app.save(largestPlan({ id: `plan-${index}` }));
    const sizes = [...app.backend.rows.values()].map((text) => text.length * 2);
    expect(sizes).toHaveLength(200);
    expect(Math.max(...sizes)).toBeLessThan(256_000);
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(5_000_000);
  });

  test('a copy is a plan of its own, whose name is marked and stays within the limit', async () => {
    const app = await launch();
    await app.save(steadyPlan());
    await app.duplicate(app.first(), 'copy');
    await app.duplicate(steadyPlan(), 'copy-2');
    await app.duplicate(steadyPlan({ name: 'a'.repeat(40) }), 'long');
    expect(app.state().plans.map((plan) => plan.name)).toEqual([
      'Steady (copy)',
      'Steady (copy 2)',
      `${'a'.repeat(32)}… (copy)`,
      'Steady',
    ]);
  });
});
