import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { followDevice } from '@/locale/device';
import { ErrorBoundary } from '@/shared/components/feedback/ErrorBoundary';
import { FONT_FILES } from '@/shared/theme/fontFiles';
import { AppFrame } from './AppFrame';
import { scheduleBackgroundTask } from './background/backgroundTask';
import { LaunchError } from './LaunchError';
import { prepareState } from './lifecycle';
import { appServices } from './services/appServices';

/** A start that takes longer shows the message too, and still goes on if it ends well. */
const SLOWEST_START_MS = 15_000;

async function prepare() {
  const [services] = await Promise.all([appServices(), followDevice()]);
  await prepareState(services);
  return services;
}

/** Shows nothing but paper until the fonts, the language and the first page are ready, or one of them fails. */
export function Launch() {
  const [fontsLoaded, fontFault] = useFonts(FONT_FILES);
  const [services, setServices] = useState(null);
  const [attempt, setAttempt] = useState(0);
  const [failedAttempt, setFailedAttempt] = useState(-1);

  useEffect(() => {
    const fail = () => setFailedAttempt((failed) => Math.max(failed, attempt));
    const timer = setTimeout(fail, SLOWEST_START_MS);
    prepare()
      .then(setServices, (error) => {
        console.error(error);
        fail();
      })
      .finally(() => clearTimeout(timer));
    return () => clearTimeout(timer);
  }, [attempt]);

  useEffect(() => {
    if (services) scheduleBackgroundTask();
  }, [services]);

  if (!fontsLoaded && !fontFault) return null;
  if (services) {
    return (
      <ErrorBoundary fallback={LaunchError}>
        <AppFrame services={services} />
      </ErrorBoundary>
    );
  }
  if (failedAttempt < 0) return null;
  return <LaunchError isRetrying={failedAttempt < attempt} onRetry={() => setAttempt(attempt + 1)} />;
}
