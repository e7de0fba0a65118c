const BURST_S = 20;

/** How far anyone can get in that time. Clocks that count whole seconds make a step of 0 s up to 1 s long. */
export function getReachM({ burst, lasting }, seconds) {
  return seconds > BURST_S ? burst * BURST_S + lasting * (seconds - BURST_S) : burst * Math.max(1, seconds);
}
