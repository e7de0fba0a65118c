import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { buildEffortProfile } from '@/domain/plan/effortProfile';
import { amber, ground } from '@/shared/theme';

const NARROWEST_BAR = 3;

export const buildBarsFor = (sets, sport, width) => buildEffortProfile(sets, sport, width / NARROWEST_BAR);

function drawOutline(bar, width, height) {
  const room = bar.width * width;
  const gap = Math.min(2, room / 3);
  const [across, tall] = [Math.max(1, room - gap), bar.height * height];
  const r = Math.min(3, across / 2, tall / 2);
  const corner = (x, y) => `a${r} ${r} 0 0 1 ${x * r} ${y * r}`;
  const [h, v] = [across - 2 * r, tall - 2 * r];
  const start = `M${bar.from * width + gap / 2} ${height - tall + r}`;
  return `${start}${corner(1, -1)}h${h}${corner(1, 1)}v${v}${corner(-1, 1)}h${-h}${corner(-1, -1)}z`;
}

/** A workout as bars: work is tall and amber. Hidden from screen readers, since the totals and the blocks say the same. */
export const ProfileBars = memo(function ProfileBars({ sets, sport, width, height }) {
  const bars = buildBarsFor(sets, sport, width);
  const buildPath = (isWork) =>
    bars
      .filter((bar) => bar.isWork === isWork)
      .map((bar) => drawOutline(bar, width, height))
      .join('');
  return (
    <Svg aria-hidden width={width} height={height}>
      <Path d={buildPath(false)} fill={ground.rule} />
      <Path d={buildPath(true)} fill={amber.line} />
    </Svg>
  );
});
