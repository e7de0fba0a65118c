import { memo, useDeferredValue, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { ErrorBoundary } from '@/shared/components/feedback/ErrorBoundary';
import { ScrollingPage } from '@/shared/components/layout/ScrollingPage';
import { Spinner } from '@/shared/components/feedback/Spinner';
import { useFormat } from '@/shared/hooks/useFormat';
import { useWorkoutDetail } from '@/state/detail/useWorkoutDetail';
import { useWorkoutWeather } from '@/state/detail/useWorkoutWeather';
import { MarkedStretch } from '../heading/MarkedStretch';
import { WorkoutFigures } from '../heading/WorkoutFigures';
import { WorkoutHeading } from '../heading/WorkoutHeading';
import { WorkoutNote } from '../heading/WorkoutNote';
import { useIsViewed } from '../hooks/useIsViewed';
import { PageScrollContext, usePageScroll } from '../hooks/usePageScroll';
import { RouteCard } from '../route/RouteCard';
import { CopiesNote } from './CopiesNote';
import { QuietNote } from './QuietNote';
import { WorkoutSections } from './WorkoutSections';

/** One workout. A neighbour in the pager is drawn when there is time, so that it never holds up a swipe. */
export const WorkoutPage = memo(function WorkoutPage(props) {
  const hasHadTime = useDeferredValue(true, false);
  return props.isShown || hasHadTime ? <PageContent {...props} /> : null;
});

function PageContent({ entry, position, isOldest, isShown, marked, onMark, onTurn, onOpenSheet }) {
  const { t } = useTranslation();
  const isViewed = useIsViewed() && isShown;
  const { status, detail, routeNeedsConsent, retry } = useWorkoutDetail(entry, isViewed);
  const weather = useWorkoutWeather(entry, detail, isViewed);
  // The figures show first. The rest is drawn in slices, so that a swipe goes on meanwhile.
  const drawnDetail = useDeferredValue(detail, null);
  const drawnWeather = useDeferredValue(weather);
  const isWaiting = !drawnDetail && status !== 'failed';
  const { unitM } = useFormat();
  const { pageScroll, scrollViewProps } = usePageScroll();
  // A stretch that is marked from elsewhere is named at the top, wherever the page was left.
  useEffect(() => {
    if (marked) pageScroll.scrollTo(0);
  }, [marked, pageScroll]);
  const hold = () => isShown && onTurn(position);

  return (
    <ScrollingPage
      {...scrollViewProps}
      testID={isShown && !isWaiting ? 'workout-page' : undefined}
      onPointerDown={hold}
      onTouchStart={hold}
    >
      <WorkoutHeading
        entry={entry}
        onNewer={position > 0 && (() => onTurn(position - 1))}
        onOlder={!isOldest && (() => onTurn(position + 1))}
        onMenu={() => onOpenSheet('menu', entry.id)}
        onMark={(stretch) => onMark(entry, stretch)}
      />
      <WorkoutFigures entry={entry} detail={detail} />
      {entry.note && <WorkoutNote note={entry.note} onOpen={() => onOpenSheet('text', entry.id)} />}
      {entry.endsEarly && <QuietNote icon="warning" text={t('summary:note.endsEarly')} />}
      {marked && <MarkedStretch entry={entry} marked={marked} onClear={() => onMark(entry, null)} />}
      {status === 'failed' && (
        <>
          <QuietNote icon="warning" text={t('summary:note.unreadable')}>
            <ActionButton look="plain" label={t('common:retry')} onPress={retry} />
          </QuietNote>
          {weather.hours && <RouteCard detail={null} weather={weather} />}
        </>
      )}
      {isWaiting && !detail && <Spinner />}
      {drawnDetail && (
        // An opened kilometre means nothing once the splits are miles.
        <ErrorBoundary key={unitM}>
          <PageScrollContext value={pageScroll}>
            <WorkoutSections
              entry={entry}
              detail={drawnDetail}
              weather={drawnWeather}
              marked={marked}
              routeNeedsConsent={routeNeedsConsent}
            />
          </PageScrollContext>
        </ErrorBoundary>
      )}
      {!isWaiting && <CopiesNote copies={entry.copies} />}
    </ScrollingPage>
  );
}
