import { useEffect, useEffectEvent, useState } from 'react';
import { advance, AT_START, getGuidance, skipStep } from '@/domain/plan/guidance';
import { simulateTick } from '@/domain/plan/simulation';
import { hapticKnock } from '@/shared/touchFeedback';

export const RATES = [1, 10, 60];
const SHORTEST_FRAME_MS = 100;
const TAP_SHOWN_MS = 2500;

const START = { progress: AT_START, tick: null, lastTap: null };

/** `lastTap` is a new object for each tap, so that two equal taps in a row both fire. */
const applyProgress = (state, progress, tick = state.tick) => ({
  progress,
  tick,
  lastTap: progress.tap ? { kind: progress.tap } : state.lastTap,
});

/** Plays a plan's steps through the watch's guidance rules, with a simulated athlete. */
export function useSimulation(steps, sport) {
  const [state, setState] = useState(START);
  const [effort, setEffort] = useState(0);
  const [rate, setRate] = useState(RATES[0]);
  const [isPaused, setPaused] = useState(false);
  const [fadedTap, setFadedTap] = useState(null);
  const { progress, tick, lastTap } = state;
  const guidance = getGuidance(steps, progress);
  const isPlaying = !isPaused && !guidance.finished;

  const play = useEffectEvent((seconds) =>
    setState((before) => {
      let after = before;
      for (let second = 0; second < seconds && steps[after.progress.step]; second++) {
        const next = simulateTick(steps[after.progress.step].block, sport, effort, after.progress.seconds);
        after = applyProgress(after, advance(steps, after.progress, next), next);
      }
      return after;
    }),
  );

  useEffect(() => {
    if (!isPlaying) return;
    const frameMs = Math.max(SHORTEST_FRAME_MS, 1000 / rate);
    const timer = setInterval(() => play((rate * frameMs) / 1000), frameMs);
    return () => clearInterval(timer);
  }, [isPlaying, rate]);

  useEffect(() => {
    if (!lastTap) return;
    hapticKnock();
    const timer = setTimeout(() => setFadedTap(lastTap), TAP_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [lastTap]);

  return {
    progress,
    guidance,
    /** The last second's raw readings */
    tick,
    tap: lastTap === fadedTap ? null : lastTap?.kind,
    effort,
    setEffort,
    rate,
    setRate,
    isPaused,
    togglePause() {
      if (!isPaused)
        setState((now) => applyProgress(now, advance(steps, now.progress, { paused: true }), null));
      setPaused(!isPaused);
    },
    skip: () => setState((now) => applyProgress(now, skipStep(steps, now.progress))),
    restart() {
      setState(START);
      setPaused(false);
    },
  };
}
