import { everythingOn, intercepting, usedPhone } from '@test/faults';
import { speak } from '@test/locales';
import { gpxFile, newPhone, openAll, openApp } from '@test/logbook';
import { steadyPlan } from '@test/plans';
import { runOn } from '@test/scriptedHealth';
import { SCHEMA_VERSION } from '@/storage/migrations';
import { t } from '@/locale/i18n';
import { ANALYSIS_VERSION } from '@/domain/workout/detail/buildDetail';

/** The row that the used phone's file is in. */
const KEPT_INDEX = 'kept-index/d';
const USER_ROWS = ['settings', 'choices', KEPT_INDEX, 'plan/intervals'];
const fail = () => Promise.reject(new Error('The disk says no'));
const rowsUnder = ({ backend }, prefix) =>
  [...backend.rows].filter(([name]) => name.startsWith(`user/${prefix}`));

let whole;
beforeAll(async () => {
  await speak();
  whole = await everythingOn(await usedPhone());
});

/** Tries every kind of save, whatever comes of each. */
async function tryEverySave(app) {
  const [file, again] = [
    await gpxFile(['2026-03-09']),
    await gpxFile(['2026-03-01', '2026-05-01'], { sport: 'cycle' }),
  ];
  await Promise.allSettled([
    app.logbook().keepFile(again),
    app.settings().change({ favouritesOnly: true }),
    app.plans().save(steadyPlan({ id: 'intervals' })),
    app.logbook().setFavourite('run-2', true),
    app.logbook().keepFile(file),
  ]);
  await app.logbook().refresh();
}

describe('storage is full', () => {
  const full = (phone) => intercepting(phone, ({ content }) => content && fail());

  test.each([
    ['a favourite', (app) => app.logbook().setFavourite('run-2', true)],
    ['a setting', (app) => app.settings().change({ favouritesOnly: true })],
    ['a removal', (app) => app.logbook().removeKept(app.ids().at(-1))],
  ])('%s that cannot be saved says so, and loses nothing', async (_, act) => {
    const phone = await usedPhone();
    const app = await openAll(full(phone));
    expect(app.notice()).toBeNull();
    await act(app);
    expect(app.notice()).toBe(t('common:storage.unwritable'));
    expect(app.logbook().entries).toEqual(whole.entries);
    expect(await everythingOn(phone)).toEqual(whole);
  });

  test('a file or a plan is refused, and changes nothing', async () => {
    const phone = await usedPhone();
    const app = await openAll(full(phone));
    const refusal = { code: 'unwritable' };
    await expect(app.logbook().keepFile(await gpxFile(['2026-03-09']))).rejects.toMatchObject(refusal);
    await expect(app.plans().save(steadyPlan())).rejects.toMatchObject(refusal);
    expect(await everythingOn(phone)).toEqual(whole);
  });

  test('an import says so, and skips nothing once there is room', async () => {
    const phone = await usedPhone();
    phone.health.put(runOn(1));
    const app = await openApp(full(phone));
    expect(app.notice()).toBe(t('common:storage.unwritable'));
    expect((await app.detail('run-75')).distanceM).toBeCloseTo(5000);
    expect((await openApp(phone)).ids()).toContain('run-1');
  });

  test('cached pages give way to the user’s data', async () => {
    const phone = await usedPhone();
    const tight = intercepting(
      phone,
      ({ content }) => content && rowsUnder(phone, 'page/').length > 0 && fail(),
    );
    const app = await openAll(tight);
    expect(rowsUnder(phone, 'page/')).not.toEqual([]);
    await app.plans().save(steadyPlan());
    expect(rowsUnder(phone, 'page/')).toEqual([]);
    expect((await everythingOn(phone)).plans).toHaveLength(2);
  });
});

describe('a read fails', () => {
  test.each([...USER_ROWS, 'head', 'cursor', 'month/2026-03'])(
    '%s is not taken for empty and overwritten',
    async (name) => {
      const phone = await usedPhone();
      const text = phone.backend.rows.get(`user/${name}`);
      phone.health.put(runOn(1));
      const app = await openAll(
        intercepting(phone, (call) => !call.isWrite && call.name === `user/${name}` && fail()),
      );
      const error = app.plans().error ?? app.logbook().error;
      expect(error?.code === 'unreadable' || app.notice() === t('common:storage.unreadable')).toBe(true);
      await tryEverySave(app);
      expect(phone.backend.rows.get(`user/${name}`)).toBe(text);
    },
  );

  test('with nothing to show that is the screen, not an empty log, and a retry mends it', async () => {
    const phone = await usedPhone();
    let isFailing = true;
    const app = await openApp(intercepting(phone, () => isFailing && fail()));
    expect(app.logbook()).toMatchObject({ status: 'failed', error: { code: 'unreadable' } });
    isFailing = false;
    await app.logbook().refresh();
    expect(app.logbook()).toMatchObject({ status: 'ready', error: null, entries: whole.entries });
  });

  test('kept files that cannot be listed or read are not taken for gone', async () => {
    const phone = await usedPhone();
    const blind = {
      ...phone,
      keptFiles: { ...phone.keptFiles, list: async () => [], read: async () => null },
    };
    expect((await openApp(blind)).logbook().entries).toEqual(whole.entries);
    expect(await everythingOn(phone)).toEqual(whole);
  });
});

describe.each([
  ['cut off', (text) => text.slice(0, text.length / 2)],
  ['of the wrong shape', () => '{"schema":1,"value":"something"}'],
])('a row that is %s', (_, damage) => {
  function damageRows(phone, prefix) {
    const damaged = rowsUnder(phone, prefix).map(([name, text]) => [name, damage(text)]);
    expect(damaged).not.toEqual([]);
    damaged.forEach(([name, text]) => phone.backend.rows.set(name, text));
    return damaged.map(([, text]) => text);
  }
  const setAside = (phone) => rowsUnder(phone, 'set-aside/').map(([, text]) => text);

  test.each(['head', 'cursor', 'records', 'page/', 'page-use'])(
    '%s is rebuilt without a word',
    async (prefix) => {
      const phone = await usedPhone();
      damageRows(phone, prefix);
      expect(await everythingOn(phone)).toEqual(whole);
      expect(setAside(phone)).toEqual([]);
    },
  );

  test.each(['month/', 'kept-index'])('%s is set aside, and rebuilt from the sources', async (prefix) => {
    const phone = await usedPhone();
    const damaged = damageRows(phone, prefix);
    const found = await everythingOn(phone);
    expect(found.setAside).toHaveLength(damaged.length);
    expect(setAside(phone).sort()).toEqual(damaged.sort());
    expect(found).toMatchObject({ entries: whole.entries, pages: whole.pages, keptFiles: whole.keptFiles });
  });

  test.each(USER_ROWS)('%s is set aside, not overwritten, and the user is told', async (name) => {
    const phone = await usedPhone();
    const damaged = damageRows(phone, name);
    const app = await openAll(phone);
    await tryEverySave(app);
    expect(app.setAside).toEqual([name]);
    expect(setAside(phone)).toEqual(damaged);
    expect(app.ids()).toEqual(expect.arrayContaining(whole.entries.map(({ id }) => id)));
  });

  test('stays where it is while there is no room to set it aside', async () => {
    const phone = await usedPhone();
    const [damaged] = damageRows(phone, 'choices');
    await tryEverySave(
      await openAll(intercepting(phone, ({ name }) => name?.includes('set-aside') && fail())),
    );
    expect(phone.backend.rows.get('user/choices')).toBe(damaged);
  });
});

test('a page from another version of the analysis is made anew', async () => {
  const phone = await usedPhone();
  const old = `"version":${ANALYSIS_VERSION - 1}`;
  for (const [name, text] of phone.backend.rows) {
    const aged = text.replace(`"version":${ANALYSIS_VERSION}`, old).replace('"movingStart"', '"oldField"');
    phone.backend.rows.set(name, aged);
  }
  expect(await everythingOn(phone)).toEqual(whole);
  expect([...phone.backend.rows.values()].join()).not.toContain(old);
});

describe('data from a newer version', () => {
  const NEWER = JSON.stringify({ schema: SCHEMA_VERSION + 1, value: { in: 'another shape' } });

  test.each([...USER_ROWS, 'head', 'cursor', 'month/2026-03'])(
    'in %s is left alone, with a message',
    async (name) => {
      const phone = await usedPhone();
      phone.backend.rows.set(`user/${name}`, NEWER);
      const app = await openAll(phone);
      const error = app.plans().error ?? app.logbook().error;
      expect(error?.code === 'newer' || app.notice() === t('common:storage.newer')).toBe(true);
      await tryEverySave(app);
      expect(phone.backend.rows.get(`user/${name}`)).toBe(NEWER);
    },
  );

  test('in every row stops the import before it writes', async () => {
    const phone = newPhone([runOn(1)]);
    await openApp(phone);
    [...phone.backend.rows.keys()].forEach((name) => phone.backend.rows.set(name, NEWER));
    const before = new Map(phone.backend.rows);
    expect((await openApp(phone)).logbook()).toMatchObject({ status: 'failed', error: { code: 'newer' } });
    expect(phone.backend.rows).toEqual(before);
  });
});
