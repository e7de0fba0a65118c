// Writes what the phone's own code sends to the watch, for the Swift tests to read.
import { mkdirSync, writeFileSync } from 'node:fs';
import { buildWatchMessage } from '@/domain/plan/watchMessage';
import { createAppleWatch } from '@/sources/watch/appleWatch';
import { createSampleWeather } from '@/sources/weather/sampleWeather';
import { planWords } from '@/state/plans/planWords';
import { buildWatchContext } from '@/state/watch/watchContext';
import { fakeWatchSession } from '../../test/support/fakeWatchSession';
import { speak } from '../../test/support/locales';
import { eightHundreds, roundsPlan, steadyPlan, wordiestPlan } from '../../test/support/plans';

const NOW = Date.parse('2027-01-06T12:20:00Z');

async function writeMessages() {
  const format = await speak('de-US', { decimalSeparator: ',' });
  const session = fakeWatchSession();
  const watch = createAppleWatch(session);
  [eightHundreds(), steadyPlan(), wordiestPlan({ id: 'largest' }), roundsPlan()].forEach((plan, index) =>
    watch.send(buildWatchMessage({ ...plan, revision: 3, updatedAt: NOW + index }, planWords(format))),
  );
  const messages = Object.fromEntries(session.queue);

  watch.remove('steady');
  messages.removal = session.queue.get('steady');

  watch.onRecording(async () => {});
  session.sendRun('1799233200000.run', '');
  await new Promise(setImmediate);
  messages.stored = session.queue.get('1799233200000.run');

  const weatherHours = (await createSampleWeather({ now: () => NOW }).forecast()).slice(0, 3);
  await watch.shareContext(buildWatchContext({ format, weatherHours, activity: 'run', now: NOW }));
  messages.context = JSON.stringify(session.context);

  mkdirSync('targets/.build', { recursive: true });
  writeFileSync('targets/.build/from-phone.json', JSON.stringify(messages));
}

process.env.TZ = 'UTC';
writeMessages();
