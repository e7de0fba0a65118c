import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { AppText } from '@/shared/components/AppText';
import { useFormat } from '@/shared/hooks/useFormat';
import { ink, space } from '@/shared/theme';
import { FinishMark, LINE_WIDTHS, LoneMark, StartMark } from './routeMarks';
import { WindArrow } from './RouteView';

const Key = ({ text, children }) => (
  <View style={styles.key}>
    {children}
    <AppText variant="small" style={styles.text}>
      {text}
    </AppText>
  </View>
);

export function RouteLegend({ selection, windFromDeg, sport }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [from, to] = [selection?.fromM, selection?.toM].map((metres) => format.distance(metres, sport));
  return (
    <View style={styles.legend}>
      <Key text={t('charts:route.start')}>
        <LoneMark>
          <StartMark />
        </LoneMark>
      </Key>
      <Key text={t('charts:route.finish')}>
        <LoneMark>
          <FinishMark />
        </LoneMark>
      </Key>
      {selection && (
        <Key text={t('units:range', { from: from.value, to: to.text })}>
          <LoneMark>
            <Path d="M-8 0H8" stroke={ink.full} strokeWidth={LINE_WIDTHS.selected} strokeLinecap="round" />
          </LoneMark>
        </Key>
      )}
      {Number.isFinite(windFromDeg) && (
        <Key text={t('charts:route.wind', { from: format.compass(windFromDeg).spoken })}>
          <WindArrow fromDeg={windFromDeg} />
        </Key>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.md,
    rowGap: space.xs,
  },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
