import { speak } from '@test/locales';
import { memoryBackend } from '@test/memoryBackend';
import { eightHundreds, steadyPlan } from '@test/plans';
import { launch, watchByHand, pass, setUpPlanTests } from '@test/planSync';

const AN_HOUR = 3_600_000;

setUpPlanTests();

describe('sync', () => {
  test('acceptance 11: three unreachable sends, each after a longer wait, fail the plan until Retry', async () => {
    const app = await launch({ behaviour: 'unreachable' });
    await app.save(steadyPlan());
    await pass(1000);
    expect(app.first()).toMatchObject({ syncState: 'pending', failures: 1 });
    await pass(3000);
    expect(app.first()).toMatchObject({ syncState: 'pending', failures: 2 });
    await pass(AN_HOUR);
    expect(app.first().syncState).toBe('failed');
    expect(app.sent).toHaveBeenCalledTimes(3);

    app.watch.behave('acknowledge');
    await app.retry('steady');
    expect(app.first()).toMatchObject({ syncState: 'pending', failures: 0 });
    await pass(1000);
    expect(app.first().syncState).toBe('sent');
  });

  test('a plan that is queued for a sleeping watch stays pending and never times out', async () => {
    const app = await launch({ behaviour: 'queue' });
    await app.save(steadyPlan());
    await pass(1000 * AN_HOUR);
    expect(app.first()).toMatchObject({ syncState: 'pending', failures: 0 });
    expect(app.sent).toHaveBeenCalledTimes(1);
    app.watch.behave('acknowledge');
    await pass(0);
    expect(app.first().syncState).toBe('sent');
  });

  test('the count of failures survives a restart, and an edit resets it', async () => {
    const app = await launch({ behaviour: 'unreachable' });
    await app.save(steadyPlan());
    await pass(2000);
    const again = await app.restart({ behaviour: 'unreachable' });
    expect(again.first().failures).toBe(2);
    await pass(AN_HOUR);
    expect(again.sent).toHaveBeenCalledTimes(1);
    expect(again.first().syncState).toBe('failed');
    await again.save(steadyPlan({ name: 'Edited' }));
    expect(again.first()).toMatchObject({ syncState: 'pending', failures: 0, revision: 2 });
  });

  test.each(['resolve', 'reject'])(
    'after an edit during a send, the old send’s %s counts for nothing',
    async (settle) => {
      const app = await launch({ watch: watchByHand() });
      await app.save(steadyPlan());
      await pass(0);
      await app.save(steadyPlan({ name: 'Edited' }));
      await pass(0);
      app.watch.sends[0][settle]();
      await pass(0);
      expect(app.first()).toMatchObject({ syncState: 'pending', failures: 0 });
      expect(app.watch.sends[1].message).toMatchObject({ name: 'Edited', revision: 2 });
      app.watch.sends[1].resolve();
      await pass(0);
      expect(app.first().syncState).toBe('sent');
    },
  );

  test('a late acknowledgement counts only for the revision that it names, even on a failed plan', async () => {
    const before = await launch({ behaviour: 'unreachable' });
    await before.save(steadyPlan());
    await before.save(steadyPlan({ name: 'Edited' }));
    await pass(AN_HOUR);
    const app = await before.restart({ watch: watchByHand() });
    for (const revision of [1, null]) await app.watch.acknowledge({ id: 'steady', revision });
    await app.watch.acknowledge({ id: 'unknown', revision: 1 });
    expect(app.state().plans).toMatchObject([{ syncState: 'failed' }]);
    await app.watch.acknowledge({ id: 'steady', revision: 2 });
    expect(app.first().syncState).toBe('sent');
  });

  test('plans are sent again when the language or the units change, also while the app is closed', async () => {
    const app = await launch();
    await app.save(eightHundreds());
    await pass(1000);
    await speak('de-DE');
    await pass(1000);
    const workOn = ({ plans }) => plans.get('intervals').sets[1].blocks[0];
    expect(workOn(app.watch).label).toBe('Belastung');

    const stored = memoryBackend(new Map(app.backend.rows));
    await speak('de-US');
    const again = await app.restart({ backend: stored });
    await pass(1000);
    expect(workOn(again.watch).band.label).toMatch(/6:10–.6:26/);
    expect(again.first()).toMatchObject({ revision: 3, syncState: 'sent' });
  });

  test('two tabs keep each other’s plans, and count a failure that both saw once', async () => {
    const one = await launch({ behaviour: 'unreachable' });
    await one.save(steadyPlan());
    const other = await launch({ behaviour: 'unreachable', backend: one.backend });
    await other.save(eightHundreds());
    await pass(1000);
    expect((await one.restart()).state().plans).toMatchObject([{ failures: 1 }, { failures: 1 }]);
  });

  test('where no watch can pair, nothing is sent and nothing fails', async () => {
    const app = await launch({ watch: { kind: 'none', send() {} } });
    await app.save(steadyPlan());
    await pass(AN_HOUR);
    expect(app.first()).toMatchObject({ syncState: 'pending', failures: 0 });
    expect(app.sent).not.toHaveBeenCalled();
    await app.remove(app.first());
    expect(app.backend.rows.size).toBe(0);
  });
});

describe('deleting', () => {
  test('a deletion reaches the watch, however long that is unreachable, and then leaves nothing', async () => {
    const app = await launch();
    await app.save(steadyPlan());
    await pass(1000);
    app.watch.behave('unreachable');
    await app.remove(app.first());
    await pass(AN_HOUR);
    const again = await app.restart({ watch: app.watch });
    expect(again.state().plans).toEqual([]);
    expect(app.watch.plans.size).toBe(1);
    app.watch.behave('acknowledge');
    await pass(AN_HOUR);
    expect([app.watch.plans.size, again.backend.rows.size]).toEqual([0, 0]);
  });

  test.each([0, 100, 5000])('Undo after %i ms brings the plan back, on the watch too', async (ms) => {
    const app = await launch();
    await app.save(eightHundreds());
    await pass(1000);
    await app.remove(app.first());
    await pass(ms);
    await app.notice().action.onPress();
    await pass(1000);
    expect(app.first()).toMatchObject({ ...eightHundreds(), syncState: 'sent' });
    expect(app.watch.plans.get('intervals').revision).toBe(2);
  });
});
