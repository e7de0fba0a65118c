import { currentFormat, localeStore, t } from '@/locale/i18n';
import { FileError } from '@/sources/files/FileError';
import { readWorkoutFile } from '@/sources/files/readWorkoutFile';
import { getForecastStore } from '../forecast/forecast';
import { getLogbookStore } from '../workouts/logbook';
import { getNoticeStore } from '../notices';
import { getSettingsStore } from '../settings/settings';
import { defineSlice } from '../slice';
import { buildWatchContext } from './watchContext';

/** Sends the scores and units to the watch, and keeps the runs that come from it. */
export const [getWatchFeedStore] = defineSlice((services) => {
  const { watch } = services;
  const forecast = getForecastStore(services);
  const settings = getSettingsStore(services);
  const notices = getNoticeStore(services).getState();
  let isOpen = false;

  /** Resolves with whether a watch received it. */
  function sendContext() {
    const context = buildWatchContext({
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

  /** Fetches the weather only if there is a watch to show it. */
  async function refresh() {
    await forecast.getState().load();
    if (!(await sendContext())) return;
    await forecast.getState().refreshLastPlace();
    await sendContext();
  }

  /** Returns null for a damaged or empty file, which a retry would not fix. */
  async function readOrSetAside({ setAside, ...file }) {
    try {
      return { ...file, recordings: await readWorkoutFile(file) };
    } catch (error) {
      if (!(error instanceof FileError)) throw error;
      const isEmpty = error.code === 'noTimes';
      if (!isEmpty && (await setAside())) notices.show({ text: t('files:watchRunSetAside') });
      return null;
    }
  }

  /** If this rejects, the watch link keeps the run and delivers it again. */
  async function keepRun(run) {
    try {
      const file = await readOrSetAside(run);
      if (file) await getLogbookStore(services).getState().keepFile(file);
    } catch (error) {
      notices.showError(error);
      throw error;
    }
  }

  return {
    /** Starts to listen, once, and refreshes. */
    open() {
      if (!isOpen) {
        isOpen = true;
        watch.onRecording(keepRun);
        watch.onEmpty(refresh);
        localeStore.subscribe(sendContext);
        forecast.subscribe((after, before) => after.forecast !== before.forecast && sendContext());
        settings.subscribe((after, before) => after.todayActivity !== before.todayActivity && sendContext());
      }
      return refresh();
    },
  };
});
