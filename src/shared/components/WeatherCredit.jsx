import { openURL } from 'expo-linking';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { AppText } from './AppText';
import { Tappable } from './controls/Tappable';

const LEGAL_PAGE = 'https://developer.apple.com/weatherkit/data-source-attribution/';

/**
 * The attribution that Apple requires wherever weather shows. Set `modified` beside values derived from it.
 * @param {{weather: {kind: string, getAttribution: Function}, modified?: boolean}} props
 */
export function WeatherCredit({ weather, modified = false }) {
  const { t } = useTranslation();
  const [attribution, setAttribution] = useState(null);
  useEffect(() => {
    // Offline the logo cannot be fetched, so the name shows instead.
    if (weather.kind === 'system') weather.getAttribution().then(setAttribution, () => {});
  }, [weather]);

  if (weather.kind === 'none') return null;
  if (weather.kind === 'sample') return <AppText variant="small">{t('common:weatherCredit.sample')}</AppText>;

  const name = t('common:weatherCredit.name');
  return (
    <View>
      <Tappable role="link" style={styles.link} onPress={() => openURL(attribution?.legalUrl ?? LEGAL_PAGE)}>
        {attribution ? (
          <Image alt={name} source={{ uri: attribution.markUrl }} resizeMode="contain" style={styles.mark} />
        ) : (
          <AppText variant="smallStrong">{name}</AppText>
        )}
        <AppText variant="small" style={styles.underlined}>
          {t('common:weatherCredit.sources')}
        </AppText>
      </Tappable>
      {modified && <AppText variant="small">{t('common:weatherCredit.modified')}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
  },
  mark: { width: 76, height: 14 },
  underlined: { textDecorationLine: 'underline' },
});
