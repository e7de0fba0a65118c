import { currentFormat, localeStore, t } from '@/locale/i18n';
import { FileRefusal } from '@/sources/files/FileRefusal';
import { readWorkoutFile } from '@/sources/files/readWorkoutFile';
import { forecastOf } from './forecast';
import { logbookOf } from './logbook/logbook';
import { noticesOf } from './notices';
import { settingsOf } from './settings';
import { defineSlice } from './slice';
import { watchContext } from './watchContext';

/** Sends the scores and units to the watch, and keeps the runs that come from it. */
export const [watchFeedOf] = defineSlice((services) => {
  const { watch } = services;
  const forecast = forecastOf(services);
  const settings = settingsOf(services);
  const notices = noticesOf(services).getState();
  let isOpen = false;

  /** Resolves with whether there is a watch to take it. */
  function share() {
    const context = watchContext({
      format: currentFormat(),
      weatherHours: forecast.getState().forecast?.hours ?? [],
      activity: settings.getState().todayActivity,
      now: services.now(),
    });
    return watch.shareContext(context).then(
      () => true,
      () => false,
    );
  }

  /** Without a watch, nobody is waiting for the weather, so no call is made for it. */
  async function refresh() {
    await forecast.getState().load();
    if (!(await share())) return;
    await forecast.getState().refreshLastPlace();
    await share();
  }

  /** Null for a file that no later try would read either. */
  async function readOrSetAside({ setAside, ...file }) {
    try {
      return { ...file, recordings: await readWorkoutFile(file) };
    } catch (fault) {
      if (!(fault instanceof FileRefusal)) throw fault;
      const holdsNothing = fault.code === 'noTimes';
      if (!holdsNothing && (await setAside())) notices.show({ text: t('files:watchRunSetAside') });
      return null;
    }
  }

  /** Rejecting leaves the run with the link, which offers it again. */
  async function keepRun(run) {
    try {
      const file = await readOrSetAside(run);
      if (file) await logbookOf(services).getState().keepFile(file);
    } catch (fault) {
      notices.showFault(fault);
      throw fault;
    }
  }

  return {
    /** Starts to listen, once, and refreshes. */
    open() {
      if (!isOpen) {
        isOpen = true;
        watch.onRecording(keepRun);
        watch.onEmpty(refresh);
        localeStore.subscribe(share);
        forecast.subscribe((after, before) => after.forecast !== before.forecast && share());
        settings.subscribe((after, before) => after.todayActivity !== before.todayActivity && share());
      }
      return refresh();
    },
  };
});
