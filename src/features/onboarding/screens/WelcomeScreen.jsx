import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { Ring } from '@/shared/components/Ring';
import { ScreenFrame } from '@/shared/components/layout/ScreenFrame';
import { ScrollingPage } from '@/shared/components/layout/ScrollingPage';
import { YourDataLink } from '@/shared/components/controls/YourDataLink';
import { amber, ink, space } from '@/shared/theme';
import { useLogbook } from '@/state/workouts/logbook';
import { useServices } from '@/state/slice';

const PROMISES = { readOnly: 'heart', onPhone: 'place', noAccount: 'check' };

/** The first launch: what the app does with health data, and the one button that asks for it. */
export function WelcomeScreen() {
  const { t } = useTranslation();
  const { health } = useServices();
  const requestAccess = useLogbook((logbook) => logbook.requestAccess);
  const [isAsking, setAsking] = useState(false);

  function ask() {
    setAsking(true);
    requestAccess().finally(() => setAsking(false));
  }

  return (
    <ScreenFrame full>
      <ScrollingPage contentContainerStyle={styles.page}>
        <View style={styles.story}>
          <Ring size={72} share={0.7} />
          <View style={styles.title}>
            <AppText variant="label">{t('common:appName')}</AppText>
            <AppText variant="display" role="heading" aria-level={1}>
              {t('onboarding:title')}
            </AppText>
          </View>
          {Object.entries(PROMISES).map(([name, icon]) => (
            <View key={name} style={styles.promise}>
              <Icon name={icon} color={amber.deep} />
              <View style={styles.words}>
                <AppText variant="strong">{t(`onboarding:promise.${name}.title`)}</AppText>
                <AppText color={ink.soft}>
                  {t(`onboarding:promise.${name}.body`, { context: health.kind })}
                </AppText>
              </View>
            </View>
          ))}
          <YourDataLink style={styles.link} />
        </View>
        {health.kind === 'sample' && <AppText variant="small">{t('onboarding:sampleNote')}</AppText>}
      </ScrollingPage>
      <ActionButton label={t('onboarding:allow')} disabled={isAsking} style={styles.button} onPress={ask} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  page: { padding: space.lg, paddingBottom: space.sm, gap: space.md },
  story: { flexGrow: 1, justifyContent: 'center', gap: space.lg },
  title: { gap: space.sm },
  promise: { flexDirection: 'row', gap: 12 },
  link: { alignSelf: 'flex-start', gap: 14, paddingLeft: 10, marginTop: -space.sm },
  words: { flex: 1 },
  button: {
    minHeight: 52,
    borderRadius: 26,
    marginHorizontal: space.lg,
    marginTop: space.sm,
    marginBottom: space.md,
  },
});
