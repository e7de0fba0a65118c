import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { followDevice } from '@/locale/device';
import { FONT_FILES } from '@/shared/theme/fontFiles';
import { AppFrame } from './AppFrame';
import { scheduleBackgroundTask } from './backgroundTask';
import { prepareState } from './lifecycle';
import { appServices } from './services';

async function prepare() {
  const [services] = await Promise.all([appServices(), followDevice()]);
  await prepareState(services);
  return services;
}

/** Shows nothing but paper until the fonts, the language and the first page are ready. */
export function Launch() {
  const [fontsLoaded, fontFault] = useFonts(FONT_FILES);
  const [services, setServices] = useState(null);
  useEffect(() => {
    prepare().then(setServices).then(scheduleBackgroundTask);
  }, []);

  return services && (fontsLoaded || fontFault) ? <AppFrame services={services} /> : null;
}
