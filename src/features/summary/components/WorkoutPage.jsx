import { memo, useCallback, useDeferredValue, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { ErrorBoundary } from '@/shared/components/feedback/ErrorBoundary';
import { ScrollingPage } from '@/shared/components/layout/ScrollingPage';
import { Spinner } from '@/shared/components/feedback/Spinner';
import { useReducedMotion } from '@/shared/hooks/useReducedMotion';
import { useFormat } from '@/shared/hooks/useFormat';
import { useWorkoutDetail } from '@/state/detail/useWorkoutDetail';
import { useWorkoutWeather } from '@/state/detail/useWorkoutWeather';
import { useIsViewed } from '../hooks/useIsViewed';
import { CopiesNote } from './CopiesNote';
import { QuietNote } from './QuietNote';
import { WeatherCard } from './WeatherCard';
import { WorkoutSections } from './WorkoutSections';
import { WorkoutFigures } from './WorkoutFigures';
import { WorkoutHeading } from './WorkoutHeading';

/** One workout. A neighbour in the pager is drawn when there is time, so that it never holds up a swipe. */
export const WorkoutPage = memo(function WorkoutPage(props) {
  const hasHadTime = useDeferredValue(true, false);
  return props.isShown || hasHadTime ? <PageContent {...props} /> : null;
});

function PageContent({ entry, position, isOldest, isShown, marked, onTurn, onMenu }) {
  const { t } = useTranslation();
  const isViewed = useIsViewed() && isShown;
  const { status, detail, routeNeedsConsent, retry } = useWorkoutDetail(entry, isViewed);
  const weather = useWorkoutWeather(entry, detail, isViewed);
  // What arrives later is drawn in slices, so that a swipe goes on meanwhile.
  const drawnDetail = useDeferredValue(detail);
  const drawnHours = useDeferredValue(weather.hours);
  const isWaiting = !drawnDetail && status !== 'failed';
  const scroller = useRef(null);
  const { unitM } = useFormat();
  const animated = !useReducedMotion();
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
        <QuietNote icon="warning" text={t('summary:note.unreadable')}>
          <ActionButton look="plain" label={t('common:retry')} onPress={retry} />
        </QuietNote>
      ) : (
        <WeatherCard {...weather} />
      )}
      <CopiesNote copies={entry.copies} />
      {isWaiting && <Spinner />}
      {drawnDetail && (
        // An opened kilometre means nothing once the splits are miles.
        <ErrorBoundary key={unitM}>
          <WorkoutSections
            entry={entry}
            detail={drawnDetail}
            hours={drawnHours}
            marked={marked}
            routeNeedsConsent={routeNeedsConsent}
            onScrollTo={scrollTo}
          />
        </ErrorBoundary>
      )}
    </ScrollingPage>
  );
}
