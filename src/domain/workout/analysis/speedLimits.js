/** In m/s, a little over what the best can do: in a burst, and for longer. */
export const SPEED_LIMITS = {
  run: { burst: 12.5, lasting: 8 },
  walk: { burst: 10, lasting: 6 },
  cycle: { burst: 40, lasting: 30 },
  swim: { burst: 6, lasting: 3 },
  other: { burst: 100, lasting: 100 },
};

const BURST_S = 20;

/** How far anyone can get in that time. Clocks that count whole seconds make a step of 0 s up to 1 s long. */
export function reachM({ burst, lasting }, seconds) {
  return seconds > BURST_S ? burst * BURST_S + lasting * (seconds - BURST_S) : burst * Math.max(1, seconds);
}
