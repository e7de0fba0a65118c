import { max } from 'd3-array';
import Svg, { Rect } from 'react-native-svg';
import { amber, ground, ink } from '@/shared/theme';

const HEIGHT = 72;
const GAP = 2;
const LOWEST = 4;
/** A long warm-up or cool-down is drawn shorter, so that the reps fill the picture. */
const LONGEST_END_SHARE = 0.2;
/** Differences of a few per cent between reps have to show, so height grows faster than the effort. */
const CONTRAST = 2;

/**
 * The workout as blocks in time, each as tall as it was hard. The table below says the same in words.
 * @param {{intervals: import('@/domain/workout/story/intervals').Intervals, measure: 'speedMs' | 'powerW'}} props
 */
export function RepProfile({ intervals: { warmUp, reps, coolDown }, measure, pickedIndex, width }) {
  const middle = reps.flatMap((rep) => [rep, rep.recovery]).filter(Boolean);
  const middleS = middle.reduce((sum, part) => sum + part.seconds, 0);
  const shorten = (part) => part && { ...part, seconds: Math.min(part.seconds, middleS * LONGEST_END_SHARE) };
  const parts = [shorten(warmUp), ...middle, shorten(coolDown)].filter(Boolean);
  const gap = Math.min(GAP, width / parts.length / 4);
  const scale = (width - gap * (parts.length - 1)) / parts.reduce((sum, part) => sum + part.seconds, 0) || 0;
  const hardest = max(parts, (part) => part[measure]);
  // Reps with neither speed nor power still stand out from their recoveries.
  const getShare = (part) => (hardest ? (part[measure] / hardest) ** CONTRAST : Number(Boolean(part.index)));
  const getColour = ({ index }) => (index ? (index === pickedIndex ? ink.full : amber.line) : ground.rule);

  const blocks = [];
  for (let k = 0, x = 0; k < parts.length; x += parts[k++].seconds * scale + gap) {
    const height = Math.max(LOWEST, HEIGHT * getShare(parts[k]));
    blocks.push(
      <Rect
        key={k}
        x={x}
        y={HEIGHT - height}
        width={parts[k].seconds * scale}
        height={height}
        rx={3}
        fill={getColour(parts[k])}
      />,
    );
  }
  return (
    <Svg width={width} height={HEIGHT} aria-hidden>
      {blocks}
    </Svg>
  );
}
