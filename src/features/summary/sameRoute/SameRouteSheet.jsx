import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { rankOnRoute } from '@/domain/log/sameRoute';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { RowGroup } from '@/shared/components/layout/RowGroup';
import { BottomSheet } from '@/shared/components/sheets/BottomSheet';
import { WeatherCredit } from '@/shared/components/WeatherCredit';
import { useShowWorkout } from '@/shared/hooks/useShowWorkout';
import { whyNoWeather } from '@/state/detail/workoutWeather';
import { useServices } from '@/state/slice';
import { RouteWorkoutRow } from './RouteWorkoutRow';

/** Each row may ask for its weather, so a daily commute shows a few at a time. */
const PAGE_SIZE = 10;

/** The workouts on one route, fastest first. */
export function SameRouteSheet({ visible, entry, history, onClose }) {
  const { t } = useTranslation();
  const showWorkout = useShowWorkout();

  function open(id) {
    onClose();
    if (id !== entry.id) showWorkout(id);
  }

  return (
    <BottomSheet visible={visible} title={t('list:sameRoute.title')} onClose={onClose}>
      <Ranking entry={entry} history={history} onOpen={open} />
    </BottomSheet>
  );
}

function Ranking({ entry, history, onOpen }) {
  const { t } = useTranslation();
  const { weather } = useServices();
  const [count, setCount] = useState(PAGE_SIZE);
  const ranked = useMemo(() => rankOnRoute(entry, history), [entry, history]);
  const shown = ranked.slice(0, count).map((workout, index) => ({ workout, rank: index + 1 }));
  const ownRank = ranked.indexOf(entry) + 1;
  if (ownRank > count) shown.push({ workout: entry, rank: ownRank });

  return (
    <>
      <RowGroup>
        {shown.map(({ workout, rank }) => (
          <RouteWorkoutRow
            key={workout.id}
            entry={workout}
            rank={rank}
            isOwn={workout === entry}
            onOpen={onOpen}
          />
        ))}
      </RowGroup>
      {shown.length < ranked.length && (
        <ActionButton
          look="plain"
          label={t('list:sameRoute.more')}
          onPress={() => setCount(count + PAGE_SIZE)}
        />
      )}
      {shown.some(({ workout }) => workout.weather || !whyNoWeather(workout, weather)) && (
        <WeatherCredit weather={weather} />
      )}
    </>
  );
}
