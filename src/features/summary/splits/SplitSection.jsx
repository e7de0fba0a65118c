import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findHeatNote, findSlowestHeadline } from '@/domain/workout/story/insights';
import { AppText } from '@/shared/components/AppText';
import { ChoiceTabs } from '@/shared/components/controls/ChoiceTabs';
import { SectionHeading } from '@/shared/components/layout/SectionHeading';
import { Tappable } from '@/shared/components/controls/Tappable';
import { useFormat } from '@/shared/hooks/useFormat';
import { amber, panels, space } from '@/shared/theme';
import { QuietNote } from '../components/QuietNote';
import { SplitRows } from './SplitRows';
import { useSplitTables } from './useSplitTables';
import { wordHeadline } from './splitText';

/** Room above a row that the headline scrolls to, so that its neighbours show too. */
const ABOVE_ROW = 200;

/** The slowest split in a line, and the table of splits or laps. `opened` is one of its rows. */
export function SplitSection({ entry, detail, hours, opened, onOpen, onScrollTo }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { splits, laps } = useSplitTables(detail, hours);
  const [chosen, setChosen] = useState('splits');
  const box = useRef(null);

  const hasBoth = splits.rows.length > 0 && laps.rows.length > 0;
  const table = (hasBoth ? chosen === 'laps' : laps.rows.length > 0) ? laps : splits;
  // In an interval workout the slowest split is slow on purpose.
  const headline =
    !laps.rows.some((lap) => lap.rest) && findSlowestHeadline(splits.rows, splits.explanations);
  const heat = findHeatNote(entry, hours);
  const note = heat && (
    <QuietNote icon="heat" text={t('story:heat', { value: format.temperature(heat.peakC).text })} />
  );
  if (table.rows.length === 0) return note;

  function openSlowest() {
    setChosen('splits');
    onOpen(headline.split);
    // Rows are of one height, so the table's own place is all that needs measuring.
    box.current.measure((x, y, width, height) => {
      const share = table === splits ? headline.split.index / splits.rows.length : 0;
      onScrollTo(y + share * height - ABOVE_ROW);
    });
  }

  function choose(name) {
    setChosen(name);
    onOpen(null);
  }

  const names = { splits: t('story:splits.title'), laps: t('story:splits.laps') };
  return (
    <>
      {headline && (
        <Tappable testID="slowest-split" style={styles.headline} onPress={openSlowest}>
          <AppText variant="label" color={amber.deep}>
            {headline.wholeOnly ? t(`story:headline.wholeLabel.${splits.kind}`) : t('story:headline.label')}
          </AppText>
          <AppText variant="statement">{wordHeadline(headline, splits.kind, t)}</AppText>
        </Tappable>
      )}
      {note}
      {hasBoth ? (
        <ChoiceTabs
          label={names.splits}
          choices={Object.entries(names).map(([value, label]) => ({ value, label }))}
          value={chosen}
          style={styles.tabs}
          onChange={choose}
        />
      ) : (
        <SectionHeading title={table === laps ? names.laps : names.splits} />
      )}
      <View ref={box} collapsable={false}>
        <SplitRows key={table.kind} table={table} openedIndex={opened?.index} onOpen={onOpen} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  headline: { ...panels.highlight, padding: space.md, gap: space.xs },
  tabs: { marginTop: space.md },
});
