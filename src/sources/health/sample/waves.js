/** Numbers from 0 to 1 that are the same for the same seed (Park and Miller's generator). */
export function seededRandom(seed) {
  let state = ((Math.imul(seed + 1, 0x9e3779b1) >>> 1) % 2147483646) + 1;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

/**
 * A smooth wandering line: sine waves at random phases, added up.
 * @param {[length: number, height: number][]} waves
 */
export function createWave(random, waves) {
  const parts = waves.map(([length, height]) => ({
    rate: (2 * Math.PI) / length,
    phase: random() * 7,
    height,
  }));
  return (at) => {
    let sum = 0;
    for (const { rate, phase, height } of parts) sum += height * Math.sin(at * rate + phase);
    return sum;
  };
}
