import { currentFormat, localeStore } from '@/locale/i18n';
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

  /** Rejecting leaves the run with the link, which offers it again. */
  async function keepRun(file) {
    try {
      const recordings = await readWorkoutFile(file);
      await logbookOf(services)
        .getState()
        .keepFile({ ...file, recordings });
    } catch (fault) {
      const holdsNothing = fault.code === 'noTimes';
      if (holdsNothing) return;
      noticesOf(services).getState().showFault(fault);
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
