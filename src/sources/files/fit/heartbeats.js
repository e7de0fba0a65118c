const TICKS_A_SECOND = 1024;

/** The low 12 bits of each beat's tick count lie two to every three bytes. */
function unpackTicks(bytes, index) {
  const at = (index * 3) >> 1;
  return ((bytes[at] | (bytes[at + 1] << 8)) >> (index % 2 ? 4 : 0)) & 0xfff;
}

/**
 * A chest strap stores its beats under water, and the watch appends them afterwards as `hr` messages.
 * They run on the strap's own clock, which a message with a timestamp ties to the watch's.
 * @returns {{time: number, bpm: number}[]}
 */
export function readHeartbeats(messages) {
  const beats = [];
  let [ticks, clockStart] = [0, NaN];
  for (const message of messages) {
    const whole = [message.event_timestamp ?? []].flat();
    const packed = message.event_timestamp12;
    if (message.timestamp && whole.length > 0) {
      clockStart = +message.timestamp + ((message.fractional_timestamp ?? 0) - whole[0]) * 1000;
    }
    [message.filtered_bpm ?? []].flat().forEach((bpm, index) => {
      if (!(bpm > 0 && bpm < 0xff)) return;
      if (index < whole.length) ticks = Math.round(whole[index] * TICKS_A_SECOND);
      else if (packed) ticks += (unpackTicks(packed, index) - ticks) & 0xfff;
      beats.push({ time: Math.round(clockStart + (ticks / TICKS_A_SECOND) * 1000), bpm });
    });
  }
  return beats;
}
