const TICKS_A_SECOND = 1024;
const [NO_BPM, NO_FRACTION, NO_TICKS] = [0xff, 0xffff, 0xffffffff];

/** The low 12 bits of each beat's tick count lie two to every three bytes. */
function unpackTicks(bytes, index) {
  const at = (index * 3) >> 1;
  return ((bytes[at] | (bytes[at + 1] << 8)) >> (index % 2 ? 4 : 0)) & 0xfff;
}

/**
 * A chest strap stores its beats under water, and the watch appends them afterwards as `hr` messages.
 * They run on the strap's own clock, which a message with a timestamp ties to the watch's.
 * @returns {import('../activity').Points}
 */
export function readHeartbeats(messages) {
  const [times, rates] = [[], []];
  let [ticks, clockStart, keptSecond] = [0, NaN, NaN];
  for (const { time, fraction, bpm = [], ticks: whole = [], packedTicks } of messages) {
    if (time && whole[0] < NO_TICKS) {
      const fractionS = fraction?.[0] < NO_FRACTION ? fraction[0] / 32_768 : 0;
      clockStart = time + (fractionS - whole[0] / TICKS_A_SECOND) * 1000;
    }
    for (let i = 0; i < bpm.length; i++) {
      if (!(bpm[i] > 0 && bpm[i] < NO_BPM)) continue;
      if (whole[i] < NO_TICKS) ticks = whole[i];
      else if (packedTicks) ticks += (unpackTicks(packedTicks, i) - ticks) & 0xfff;
      // Each beat carries a rate that is smoothed already, so one a second says it all.
      const second = (ticks / TICKS_A_SECOND) | 0;
      if (second === keptSecond) continue;
      keptSecond = second;
      times.push(Math.round(clockStart + (ticks / TICKS_A_SECOND) * 1000));
      rates.push(bpm[i]);
    }
  }
  return { time: new Float64Array(times), hr: new Float64Array(rates) };
}
