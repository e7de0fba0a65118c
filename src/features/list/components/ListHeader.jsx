import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { METRES_IN } from '@/domain/measures';
import { AppText } from '@/shared/components/AppText';
import { LabelledField } from '@/shared/components/controls/LabelledField';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { LogbookNote } from '@/shared/components/feedback/LogbookNote';
import { TitleRow } from '@/shared/components/layout/TitleRow';
import { useFormat } from '@/shared/hooks/useFormat';
import { amber, space } from '@/shared/theme';
import { hapticTick } from '@/shared/touchFeedback';
import { useSettingsSlice } from '@/state/settings/settings';
import { useLogbook } from '@/state/workouts/logbook';
import { BackupReminder } from './BackupReminder';
import { DistanceSheet } from './DistanceSheet';
import { SportChips } from './SportChips';
import { WeekCard } from './WeekCard';

function wordRange(from, to, t) {
  if (from && to) return t('units:range', { from: from.value, to: to.text });
  if (from) return t('list:distance.atLeast', { distance: from.text });
  return to && t('list:distance.atMost', { distance: to.text });
}

/** @param {{query: string | null}} props Null while the search field is closed */
export const ListHeader = memo(function ListHeader({ listing, query, onSearch }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { sportFilter, distanceFilter, favouritesOnly, change } = useSettingsSlice((settings) => settings);
  const [isRangeOpen, setRangeOpen] = useState(false);
  const isSearching = query !== null;
  const [from, to] = [distanceFilter.minKm, distanceFilter.maxKm].map((km) =>
    km === null ? null : format.roundDistance(km * METRES_IN.km),
  );
  const range = wordRange(from, to, t);
  const filtersOn = [range, favouritesOnly && t('list:favourites')].filter(Boolean);

  function toggleFavourites() {
    hapticTick();
    change({ favouritesOnly: !favouritesOnly });
  }

  return (
    <View style={styles.header}>
      <TitleRow title={t('common:tab.List')}>
        <View style={styles.buttons}>
          <RoundButton
            testID="search"
            icon={isSearching ? 'close' : 'search'}
            label={t(isSearching ? 'list:search.close' : 'list:search.open')}
            onPress={() => onSearch(isSearching ? null : '')}
          />
          <RoundButton
            testID="distance-filter"
            icon="filter"
            label={range ? t('list:distance.chosen', { range }) : t('list:distance.title')}
            active={Boolean(range)}
            onPress={() => setRangeOpen(true)}
          />
          <RoundButton
            role="checkbox"
            aria-checked={favouritesOnly}
            icon="star"
            label={t('list:favourites')}
            active={favouritesOnly}
            onPress={toggleFavourites}
          />
        </View>
      </TitleRow>
      {isSearching && (
        <LabelledField
          autoFocus
          testID="search-field"
          label={t('list:search.label')}
          inputMode="search"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={100}
          value={query}
          onChangeText={onSearch}
          onSubmitEditing={Keyboard.dismiss}
        />
      )}
      <SportChips value={sportFilter} onChange={(sport) => change({ sportFilter: sport })} />
      {filtersOn.length > 0 && (
        <AppText testID="filters-on" variant="smallStrong" color={amber.deep}>
          {filtersOn.join(' · ')}
        </AppText>
      )}
      {!isSearching && listing?.months.length > 0 && <WeekCard listing={listing} />}
      <Note />
      {!isSearching && <BackupReminder />}
      <DistanceSheet
        visible={isRangeOpen}
        current={{ from: from?.value ?? '', to: to?.value ?? '' }}
        onChange={(chosen) => change({ distanceFilter: chosen })}
        onClose={() => setRangeOpen(false)}
      />
    </View>
  );
});

/** A separate component, so that import progress re-renders nothing else. */
function Note() {
  const showsSamples = useLogbook((logbook) => logbook.showsSamples);
  const importing = useLogbook((logbook) => logbook.importing);
  return <LogbookNote showsSamples={showsSamples} importing={importing} />;
}

const styles = StyleSheet.create({
  header: { gap: space.sm, padding: space.md, paddingBottom: 0 },
  buttons: { flexDirection: 'row', gap: space.sm },
});
