import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { METRES_IN } from '@/domain/measures';
import { SPORTS } from '@/domain/sports';
import { ChoiceChip } from '@/shared/components/controls/ChoiceChip';
import { LogbookNote } from '@/shared/components/feedback/LogbookNote';
import { TitleRow } from '@/shared/components/layout/TitleRow';
import { useFormat } from '@/shared/hooks/useFormat';
import { space } from '@/shared/theme';
import { useLogbook } from '@/state/workouts/logbook';
import { useSettingsSlice } from '@/state/settings/settings';
import { isLimited } from '../filters';
import { DistanceSheet } from './DistanceSheet';

export const ListHeader = memo(function ListHeader() {
  const { t } = useTranslation();
  const { sportFilter, distanceFilter, favouritesOnly, change } = useSettingsSlice((settings) => settings);

  return (
    <View style={styles.header}>
      <TitleRow title={t('common:tab.List')}>
        <View style={styles.chips}>
          <DistanceChip range={distanceFilter} onChange={(range) => change({ distanceFilter: range })} />
          <ChoiceChip
            role="checkbox"
            label={t('list:favourites')}
            checked={favouritesOnly}
            onPress={() => change({ favouritesOnly: !favouritesOnly })}
          />
        </View>
      </TitleRow>
      <View role="radiogroup" aria-label={t('list:sport')} style={styles.chips}>
        {['all', ...SPORTS].map((sport) => (
          <ChoiceChip
            key={sport}
            label={sport === 'all' ? t('list:all') : t(`common:sport.${sport}`)}
            checked={sport === sportFilter}
            onPress={() => change({ sportFilter: sport })}
          />
        ))}
      </View>
      <Note />
    </View>
  );
});

/** A separate component, so that import progress re-renders nothing else. */
function Note() {
  const showsSamples = useLogbook((logbook) => logbook.showsSamples);
  const importing = useLogbook((logbook) => logbook.importing);
  return <LogbookNote showsSamples={showsSamples} importing={importing} />;
}

function DistanceChip({ range, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  const [from, to] = [range.minKm, range.maxKm].map((km) =>
    km === null ? null : format.roundDistance(km * METRES_IN.km),
  );

  function getLabel() {
    if (from && to) return t('units:range', { from: from.value, to: to.text });
    if (from) return t('list:distance.atLeast', { distance: from.text });
    return to ? t('list:distance.atMost', { distance: to.text }) : t('list:distance.title');
  }

  return (
    <>
      <ChoiceChip
        role="button"
        testID="distance-filter"
        label={getLabel()}
        checked={isLimited(range)}
        onPress={() => setOpen(true)}
      />
      <DistanceSheet
        visible={isOpen}
        current={{ from: from?.value ?? '', to: to?.value ?? '' }}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, padding: space.md, paddingBottom: 0 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, maxWidth: '100%' },
});
