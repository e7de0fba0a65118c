const TICKS_A_SECOND = 1024;
const [NO_BPM, NO_FRACTION, NO_TICKS] = [0xff, 0xffff, 0xffffffff];

/** The instant at which the strap's clock read 0, if the message ties the two clocks. */
function readClockStart({ time, fraction, ticks }) {
  if (!(ticks[0] < NO_TICKS)) return NaN;
  const fractionS = fraction?.[0] < NO_FRACTION ? fraction[0] / 32_768 : 0;
  return time + (fractionS - ticks[0] / TICKS_A_SECOND) * 1000;
}

/**
 * A chest strap stores its beats under water, and the watch appends them afterwards as `hr` messages.
 * They run on the strap's own clock, which a message with a timestamp ties to the watch's.
 * Each beat carries a rate that is smoothed already, so the first of each second is enough.
 * @returns {import('../activity').Points}
 */
export function readHeartbeats(messages) {
  const [times, rates] = [[], []];
  let [ticks, clockStart, keptSecond] = [0, NaN, NaN];
  for (const message of messages) {
    const { bpm, ticks: whole, packedTicks: packed } = message;
    if (whole) clockStart = readClockStart(message) || clockStart;
    for (let i = 0, count = bpm?.length; i < count; i++) {
      const rate = bpm[i];
      if (rate === 0 || rate === NO_BPM) continue;
      if (whole && whole[i] < NO_TICKS) ticks = whole[i];
      else if (packed) {
        // The low 12 bits of each beat's tick count lie two to every three bytes.
        const at = (i * 3) >> 1;
        ticks += (((packed[at] | (packed[at + 1] << 8)) >> (i & 1 ? 4 : 0)) - ticks) & 0xfff;
      }
      const seconds = ticks / TICKS_A_SECOND;
      if ((seconds | 0) === keptSecond) continue;
      keptSecond = seconds | 0;
      times.push(Math.round(clockStart + seconds * 1000));
      rates.push(rate);
    }
  }
  return { time: new Float64Array(times), hr: new Float64Array(rates) };
}
