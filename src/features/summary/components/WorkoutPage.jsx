import { memo, useCallback, useDeferredValue, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/shared/components/ActionButton';
import { FaultFence } from '@/shared/components/FaultFence';
import { ScrollingPage } from '@/shared/components/ScrollingPage';
import { Waiting } from '@/shared/components/Waiting';
import { useCalmMotion } from '@/shared/hooks/useCalmMotion';
import { useFormat } from '@/shared/hooks/useFormat';
import { useWorkoutPage } from '@/state/logbook/useWorkoutPage';
import { useWorkoutWeather } from '@/state/logbook/useWorkoutWeather';
import { QuietNote } from './QuietNote';
import { WeatherCard } from './WeatherCard';
import { WorkoutDetails } from './WorkoutDetails';
import { WorkoutFigures } from './WorkoutFigures';
import { WorkoutHeading } from './WorkoutHeading';

/** One workout. A neighbour in the pager is drawn when there is time, so that it never holds up a swipe. */
export const WorkoutPage = memo(function WorkoutPage(props) {
  const hasHadTime = useDeferredValue(true, false);
  return props.isShown || hasHadTime ? <PageContent {...props} /> : null;
});

function PageContent({ entry, position, isOldest, isShown, onTurn, onMenu }) {
  const { t } = useTranslation();
  const { status, page, routeNeedsConsent, retry } = useWorkoutPage(entry);
  const weather = useWorkoutWeather(entry, page, isShown);
  // What arrives later is drawn in slices, so that a swipe goes on meanwhile.
  const drawnPage = useDeferredValue(page);
  const drawnHours = useDeferredValue(weather.hours);
  const isWaiting = !drawnPage && status !== 'failed';
  const scroller = useRef(null);
  const { unitM } = useFormat();
  const animated = !useCalmMotion();
  const scrollTo = useCallback((y) => scroller.current.scrollTo({ y, animated }), [animated]);
  const hold = () => isShown && onTurn(position);

  return (
    <ScrollingPage
      ref={scroller}
      testID={isShown && !isWaiting ? 'workout-page' : undefined}
      onPointerDown={hold}
      onTouchStart={hold}
    >
      <WorkoutHeading
        entry={entry}
        onNewer={position > 0 && (() => onTurn(position - 1))}
        onOlder={!isOldest && (() => onTurn(position + 1))}
        onMenu={onMenu}
      />
      <WorkoutFigures entry={entry} />
      {status === 'failed' ? (
        <QuietNote glyph="warning" text={t('summary:note.unreadable')}>
          <ActionButton look="plain" label={t('common:retry')} onPress={retry} />
        </QuietNote>
      ) : (
        <WeatherCard {...weather} />
      )}
      {isWaiting && <Waiting />}
      {drawnPage && (
        // An opened kilometre means nothing once the splits are miles.
        <FaultFence key={unitM}>
          <WorkoutDetails
            entry={entry}
            page={drawnPage}
            hours={drawnHours}
            routeNeedsConsent={routeNeedsConsent}
            onScrollTo={scrollTo}
          />
        </FaultFence>
      )}
    </ScrollingPage>
  );
}
