/**
 * @typedef {keyof typeof METRIC_TRAITS} Metric
 *
 * @typedef {object} MetricTraits
 * @property {number} low A lower reading is a sensor fault
 * @property {number} high So is a higher one
 * @property {number} stepsPerUnit The precision of a cached chart. Raise `ANALYSIS_VERSION` when it changes
 * @property {'tempo' | 'amount'} kind A tempo is recorded in m/s and shown as the sport's pace or speed.
 *   An amount is recorded and shown in `unit`
 * @property {string} [unit] A key of `units:symbol`
 * @property {'ft' | 'in'} [imperialUnit] What a length is shown in where distances are in miles
 * @property {number} [digits] Decimals shown; none if absent
 * @property {(summary: import('./workout/shapes').Summary) => number | null} [getAverage] For a metric that
 *   also heads the page, so that its chart gives the same figure
 * @property {boolean} [isTerrain] Its chart is filled in and headed by the climb, and has no ground behind it
 * @property {number} [leastSpan] Its chart's scale spans at least this much, in the recorded unit
 * @property {{tag: string, stepsPerUnit: number}} [tcxExtension] Our own element, where TCX has none
 */

/**
 * In the order that charts have until the user changes it. Storage holds a metric's name, never its position.
 * @type {Record<string, MetricTraits>}
 */
export const METRIC_TRAITS = {
  speed: {
    low: 0,
    high: 100,
    stepsPerUnit: 1000,
    kind: 'tempo',
    getAverage: ({ distanceM, activeSeconds }) => distanceM && distanceM / activeSeconds,
  },
  hr: { low: 25, high: 250, stepsPerUnit: 1, kind: 'amount', unit: 'bpm', getAverage: ({ avgHr }) => avgHr },
  cadence: { low: 1, high: 320, stepsPerUnit: 2, kind: 'amount', unit: 'spm' },
  runPower: { low: 0, high: 2500, stepsPerUnit: 1, kind: 'amount', unit: 'w' },
  stride: {
    low: 0.05,
    high: 4,
    stepsPerUnit: 200,
    kind: 'amount',
    unit: 'm',
    imperialUnit: 'ft',
    digits: 2,
    tcxExtension: { tag: 'StrideMeters', stepsPerUnit: 1000 },
  },
  gct: {
    low: 50,
    high: 1500,
    stepsPerUnit: 1,
    kind: 'amount',
    unit: 'ms',
    tcxExtension: { tag: 'GroundContactMs', stepsPerUnit: 1 },
  },
  vertOsc: {
    low: 0.5,
    high: 30,
    stepsPerUnit: 20,
    kind: 'amount',
    unit: 'cm',
    imperialUnit: 'in',
    digits: 1,
    tcxExtension: { tag: 'OscillationCm', stepsPerUnit: 100 },
  },
  altitude: {
    low: -450,
    high: 9000,
    stepsPerUnit: 10,
    kind: 'amount',
    unit: 'm',
    imperialUnit: 'ft',
    isTerrain: true,
    leastSpan: 20,
  },
  cyclePower: { low: 0, high: 3000, stepsPerUnit: 1, kind: 'amount', unit: 'w' },
  cycleCadence: { low: 1, high: 250, stepsPerUnit: 2, kind: 'amount', unit: 'rpm' },
};

export const METRICS = Object.keys(METRIC_TRAITS);
