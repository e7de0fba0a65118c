import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/layout/Card';
import { ScreenFrame } from '@/shared/components/layout/ScreenFrame';
import { ScrollingPage } from '@/shared/components/layout/ScrollingPage';
import { SectionHeading } from '@/shared/components/layout/SectionHeading';
import { TitleRow } from '@/shared/components/layout/TitleRow';
import { mapProvider } from '@/shared/mapProvider';
import { ground, ink, panels, space } from '@/shared/theme';
import { useServices } from '@/state/slice';
import { DataActions } from '../components/DataActions';
import { buildPolicy } from '../policy';

/** Files and backups, and the privacy policy: what is read, what leaves the device and what is stored. */
export function YourDataScreen({ navigation }) {
  const { t } = useTranslation();
  const policy = buildPolicy(useServices(), { isBrowser: Platform.OS === 'web', mapProvider: mapProvider() });

  return (
    <ScreenFrame full>
      <TitleRow title={t('data:title')} style={styles.title} onBack={() => navigation.goBack()} />
      <ScrollingPage testID="your-data" contentContainerStyle={styles.page}>
        <DataActions />
        <Card highlight>
          <AppText variant="statement">{t('data:lead.title')}</AppText>
          <AppText>{t('data:lead.body')}</AppText>
        </Card>
        {policy.map(({ name, points }) => (
          <Fragment key={name}>
            <SectionHeading title={t(`data:section.${name}`)} />
            <View style={panels.card}>
              {points.map((point, index) => (
                <View key={point} style={[styles.point, index > 0 && styles.divided]}>
                  <AppText variant="strong">{t(`data:point.${point}.title`)}</AppText>
                  <AppText color={ink.soft}>{t(`data:point.${point}.body`)}</AppText>
                </View>
              ))}
            </View>
          </Fragment>
        ))}
      </ScrollingPage>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  title: { marginHorizontal: space.md, marginTop: space.sm },
  page: { paddingTop: space.sm },
  point: { gap: 2, paddingVertical: 14, marginHorizontal: space.md },
  divided: { borderTopWidth: 1, borderColor: ground.rule },
});
