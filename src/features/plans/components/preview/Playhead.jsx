import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shareAt } from '@/domain/plan/effortProfile';
import { expandSteps, groupIntoSets } from '@/domain/plan/sets';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { ink, space } from '@/shared/theme';
import { buildBarsFor, ProfileBars } from '../ProfileBars';

/** The plan's profile, with a line where the preview is. */
export function Playhead({ plan: { blocks, sport }, progress }) {
  const width = useLayoutMetrics().width - 2 * space.md;
  const sets = useMemo(() => groupIntoSets(blocks), [blocks]);
  const steps = useMemo(() => expandSteps(sets), [sets]);
  const bars = useMemo(() => buildBarsFor(sets, sport, width), [sets, sport, width]);
  return (
    <View style={styles.profile}>
      <ProfileBars sets={sets} sport={sport} width={width} height={32} />
      <View style={[styles.line, { left: shareAt(bars, steps, sport, progress) * (width - 2) }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { paddingVertical: space.xs },
  line: { position: 'absolute', top: 0, bottom: 0, width: 2, borderRadius: 1, backgroundColor: ink.full },
});
