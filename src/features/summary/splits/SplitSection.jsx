import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChoiceTabs } from '@/shared/components/controls/ChoiceTabs';
import { SectionHeading } from '@/shared/components/layout/SectionHeading';
import { useFormat } from '@/shared/hooks/useFormat';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { useSettingsSlice } from '@/state/settings/settings';
import { SplitRows } from './SplitRows';
import { buildGroupTable, buildLapTable, SPLITS_IN_GROUP } from './splitTables';

/** With fewer splits, groups would be a row or two. */
const FEWEST_GROUPED = 2 * SPLITS_IN_GROUP + 1;
const TAB_WIDTH = 68;

/**
 * The table of splits, of groups of them, or of the workout's own laps.
 * @param {{splits: import('./splitTables').SplitTable, picked: import('./splitTables').Pick | null}} props
 */
export function SplitSection({ detail, hours, splits, picked, selection, onPick }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { textScale } = useLayoutMetrics();
  const wantsGroups = useSettingsSlice((settings) => settings.groupsSplits);
  const changeSettings = useSettingsSlice((settings) => settings.change);
  const [wantsLaps, setWantsLaps] = useState(false);
  if (wantsLaps && picked?.of === 'splits') setWantsLaps(false);

  const canGroup = splits.kind !== 'pool' && splits.rows.length >= FEWEST_GROUPED;
  const laps = useMemo(() => buildLapTable(detail, hours, format), [detail, hours, format]);
  const groups = useMemo(
    () => (canGroup && wantsGroups ? buildGroupTable(detail, hours, format, splits) : null),
    [canGroup, wantsGroups, detail, hours, format, splits],
  );
  const table = wantsLaps || splits.rows.length === 0 ? laps : (groups ?? splits);

  if (table.rows.length === 0) return null;

  function choose(name) {
    setWantsLaps(name === 'laps');
    if (canGroup && name !== 'laps') changeSettings({ groupsSplits: name === 'groups' });
    onPick(null);
  }

  const nameLength = (units) => format.roundDistance(units * format.unitM).text;
  const choices = [
    splits.rows.length > 0 && {
      value: 'splits',
      label:
        splits.kind === 'pool'
          ? format.distance(format.getSplitM(detail.sport), detail.sport).text
          : nameLength(1),
    },
    canGroup && { value: 'groups', label: nameLength(SPLITS_IN_GROUP) },
    laps.rows.length > 0 && { value: 'laps', label: t('story:splits.laps') },
  ].filter(Boolean);

  return (
    <>
      <SectionHeading title={splits.rows.length > 0 ? t('story:splits.title') : t('story:splits.laps')}>
        {choices.length > 1 && (
          <ChoiceTabs
            label={t('story:splits.title')}
            choices={choices}
            value={table.name}
            style={[styles.tabs, { width: choices.length * TAB_WIDTH * textScale }]}
            onChange={choose}
          />
        )}
      </SectionHeading>
      <SplitRows
        key={table.name}
        table={table}
        members={table === groups ? splits : undefined}
        picked={picked}
        selection={selection}
        onPick={onPick}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { maxWidth: '100%' },
});
