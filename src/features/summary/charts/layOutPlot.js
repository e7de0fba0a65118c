import { scaleLinear } from 'd3-scale';
import { area, line as lineShape } from 'd3-shape';
import { METRIC_TRAITS } from '@/domain/metrics';
import { findRobustRange } from '@/domain/workout/charts/chartLines';
import { space, TEXT_PRESETS } from '@/shared/theme';
import { buildAlongAxis, buildValueAxis } from './axes';

const LABEL_SIZE = 11;
const LETTER_WIDTH = 0.6;
/** Every plot leaves room for a label such as 10:00, so that the cards line up. */
const LABEL_LETTERS = 5;
const BACKDROP_SHARE = 0.45;
const LEAST_BACKDROP_M = 60;

const drawShape = (shape, { x, y }, scaleX) =>
  shape
    .digits(1)
    .defined((value) => !Number.isNaN(value))
    .x((_, i) => scaleX(x[i]))(y);

/** The ground, low behind the line and without a scale of its own. */
function drawBackdrop(ground, scaleX, top, bottom) {
  const [low, high] = findRobustRange(ground.y);
  const scaleY = scaleLinear(
    [low, Math.max(high, low + LEAST_BACKDROP_M)],
    [bottom - space.sm, bottom - (bottom - top) * BACKDROP_SHARE],
  ).clamp(true);
  return drawShape(area().y0(bottom).y1(scaleY), ground, scaleX);
}

/**
 * Where everything on a chart goes. Values beyond `range` rest on its edge.
 * @param {{line: import('@/domain/workout/charts/chartLines').ChartLine, ground?: object, range: number[]}} chart
 */
export function layOutPlot({ line, ground, range, metric, sport, format, width, height, textScale }) {
  const fontSize = LABEL_SIZE * Math.min(textScale, TEXT_PRESETS.smallFigure.maxScale);
  const letter = fontSize * LETTER_WIDTH;
  const [top, bottom] = [fontSize, height - fontSize * 2];
  const mostSteps = Math.max(3, Math.floor((bottom - top) / 44));
  const upright = buildValueAxis({ metric, sport, format, range, mostSteps });
  const letters = Math.max(LABEL_LETTERS, ...upright.ticks.map(({ label }) => label.length));
  const right = width - letters * letter - space.sm;
  const along = buildAlongAxis(line, { sport, format, mostSteps: Math.floor(right / (letter * 6.5)) });

  const scaleX = scaleLinear([0, line.length], [0, right]).clamp(true);
  const shownY = scaleLinear(upright.bottomToTop, [bottom, top]).clamp(true);
  const scaleY = (value) => shownY(upright.toShown(value));
  const levels = upright.ticks.map(({ at, label }) => ({ label, y: shownY(at) }));
  const marks = along.ticks.map(({ at, label }) => ({ label, x: scaleX(at) }));
  const last = marks[marks.length - 1];

  return {
    ...{ width, height, top, bottom, right, fontSize, scaleX, scaleY, levels, marks },
    unit: { label: along.unit, x: last.x + (last.label.length / 2 + 0.8) * letter },
    gridPath: levels.map(({ y }) => `M0 ${y}H${right}`).join(''),
    linePath: drawShape(lineShape().y(scaleY), line, scaleX),
    groundPath: METRIC_TRAITS[metric].isTerrain
      ? drawShape(area().y0(bottom).y1(scaleY), line, scaleX)
      : ground && drawBackdrop(ground, scaleX, top, bottom),
  };
}
