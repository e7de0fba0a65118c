import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MOST_FACTS } from '@/domain/workout/story/buildStory';
import { AppText } from '@/shared/components/AppText';
import { Tappable } from '@/shared/components/controls/Tappable';
import { Icon } from '@/shared/components/Icon';
import { AccessibleGroup } from '@/shared/components/layout/AccessibleGroup';
import { Card } from '@/shared/components/layout/Card';
import { useFormat } from '@/shared/hooks/useFormat';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { amber, ground, space } from '@/shared/theme';
import { hapticTick } from '@/shared/touchFeedback';
import { SameRouteFact } from '../sameRoute/SameRouteFact';
import { useSameRoute } from '../sameRoute/useSameRoute';
import { pickRow } from '../splits/splitTables';
import { findStory, wordStory } from './storyText';

/** How the workout went. A fact about a place picks it out on the route, the table and the charts. */
export function StoryCard({ entry, detail, hours, splits, picked, onPick }) {
  const { t } = useTranslation();
  const format = useFormat();
  const routeHistory = useSameRoute(entry);
  const { told, shown, heard } = useMemo(() => {
    const story = findStory(detail, hours, splits);
    const word = (form) => wordStory(story, splits, form, format, t);
    return { told: story.facts, shown: word('text'), heard: word('spoken') };
  }, [detail, hours, splits, format, t]);
  if (!shown.headline && told.length === 0 && !routeHistory) return null;
  // The route's line is one of the card's three.
  const facts = routeHistory ? told.slice(0, MOST_FACTS - 1) : told;
  const getRowStyle = (k) => [styles.fact, (k > 0 || shown.headline) && styles.ruled];

  const isPicked = (fact) => picked?.of === 'facts' && picked.index === fact.kind;
  function pick(fact) {
    hapticTick();
    if (fact.split) onPick({ ...pickRow('splits', fact.split), isFromAfar: true });
    else onPick(isPicked(fact) ? null : { of: 'facts', index: fact.kind, place: fact.place });
  }

  return (
    <Card highlight testID="story-card" style={styles.card}>
      {shown.headline && (
        <AppText
          variant="statement"
          role="heading"
          aria-level={2}
          aria-label={heard.headline}
          style={styles.headline}
        >
          {shown.headline}
        </AppText>
      )}
      {facts.map((fact, k) => {
        const label = heard.facts[k].sentence ?? heard.facts[k].label;
        const style = getRowStyle(k);
        const words = <FactWords {...shown.facts[k]} />;
        return fact.place ? (
          <Tappable
            key={fact.kind}
            testID={fact.kind === 'slowSplit' ? 'slowest-split' : `${fact.kind}-fact`}
            aria-label={label}
            style={style}
            onPress={() => pick(fact)}
          >
            {words}
            <Icon name={isPicked(fact) ? 'close' : 'right'} size={16} color={amber.deep} />
          </Tappable>
        ) : (
          <AccessibleGroup key={fact.kind} label={label} style={style}>
            {words}
          </AccessibleGroup>
        );
      })}
      {routeHistory && (
        <SameRouteFact entry={entry} history={routeHistory} style={getRowStyle(facts.length)} />
      )}
    </Card>
  );
}

function FactWords({ label, value }) {
  const { isCompact } = useLayoutMetrics();
  return (
    <View style={[styles.words, !isCompact && styles.sideBySide]}>
      <AppText style={!isCompact && styles.label}>{label}</AppText>
      {value && <AppText>{value}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xs, gap: 0 },
  headline: { paddingVertical: 10 },
  fact: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingVertical: 9 },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: ground.handle },
  words: { flex: 1 },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
});
