import Svg, { Path, Rect } from 'react-native-svg';
import { isFinished } from '@/domain/workout/story/guidedReps';
import { amber, ground, ink } from '@/shared/theme';
import { layOutProfile, PROFILE_HEIGHT } from './layOutProfile';

/**
 * The workout as blocks in time, each as tall as it was hard, with a plan's bands. The table below says the same
 * in words.
 * @param {{intervals: import('@/domain/workout/story/intervals').Intervals, measure: 'speedMs' | 'powerW'}} props
 */
export function RepProfile({ intervals, measure, pickedIndex, width }) {
  const { blocks, bands } = layOutProfile(intervals, measure, width);
  function getColour(part) {
    if (!part.index) return ground.rule;
    if (part.index === pickedIndex) return ink.full;
    return isFinished(part) ? amber.line : ground.handle;
  }
  // A block hides the band behind it, so the band's ends are drawn over it.
  const edges = bands.flatMap(({ box, edges: heights }) => heights.map((y) => `M${box.x} ${y}h${box.width}`));

  return (
    <Svg width={width} height={PROFILE_HEIGHT} aria-hidden>
      {bands.map(({ box }, k) => (
        <Rect key={`band-${k}`} {...box} fill={amber.tint} />
      ))}
      {blocks.map(({ part, box }, k) => (
        <Rect key={k} {...box} rx={3} fill={getColour(part)} />
      ))}
      {edges.length > 0 && (
        <Path d={edges.join('')} stroke={ink.soft} strokeWidth={1} strokeDasharray="3 3" />
      )}
    </Svg>
  );
}
