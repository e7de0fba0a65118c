import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useRef } from 'react';
import { I18nextProvider } from 'react-i18next';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { i18n, t } from '@/locale/i18n';
import { Icon } from '@/shared/components/Icon';
import { ModalQueueProvider } from '@/shared/components/sheets/QueuedModal';
import { raiseTapShield } from '@/shared/doubleTap/tapShieldStore';
import { amber, ground, ink } from '@/shared/theme';
import { CONTROL_THEME } from '@/shared/theme/controlTheme';
import { ServicesContext } from '@/state/slice';

const PAPER_SETTINGS = { icon: Icon };
const DOCUMENT_TITLE = { formatter: () => t('common:appName') };
const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    background: ground.paper,
    card: ground.card,
    text: ink.full,
    primary: amber.deep,
  },
};

export function AppProviders({ services, children }) {
  const navigation = useNavigationContainerRef();
  const screenKey = useRef(null);

  // Turning a page changes only a parameter, and its button may be tapped again at once.
  function shieldNewScreen() {
    const { key } = navigation.getCurrentRoute();
    if (key !== screenKey.current) raiseTapShield();
    screenKey.current = key;
  }

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <SafeAreaProvider>
          <PaperProvider theme={CONTROL_THEME} settings={PAPER_SETTINGS}>
            <NavigationContainer
              ref={navigation}
              onReady={shieldNewScreen}
              onStateChange={shieldNewScreen}
              theme={NAVIGATION_THEME}
              documentTitle={DOCUMENT_TITLE}
            >
              <ModalQueueProvider>{children}</ModalQueueProvider>
            </NavigationContainer>
          </PaperProvider>
        </SafeAreaProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}
