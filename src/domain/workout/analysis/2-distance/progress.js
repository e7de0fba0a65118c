import { findTypicalStep, lastItem } from '../../columns';
import { buildCountedProgress } from './counted';
import { traceLengths } from './poolLengths';
import { buildSummedProgress } from './summedSpeed';

const LONGEST_TYPICAL_STEP_S = 60;

const getTotalM = (progress) => (progress && lastItem(progress.distanceM)) || 0;

/** Splits from anything sparser would be invented. */
const keepIfDense = (progress) =>
  getTotalM(progress) > 0 && findTypicalStep(progress.t) <= LONGEST_TYPICAL_STEP_S ? progress : null;

function readCount(recording, distance, { traits, isInPool, spanS }) {
  const lengths = isInPool && traceLengths(distance, recording);
  const counted = buildCountedProgress(lengths || distance, traits, spanS);
  return lengths ? counted : keepIfDense(counted);
}

/**
 * Distance by elapsed time: the device's series, else the GPS path, else the speed samples.
 * @returns {import('../../shapes').Progress | null}
 */
export function buildProgress(recording, { distance, speed }, setting) {
  const { path, statedM, spanS } = setting;
  const counted = distance?.v && readCount(recording, distance, setting);
  const [countedM, pathM] = [getTotalM(counted), getTotalM(path)];
  const gaveUp = countedM < pathM / 2 && !(Math.abs(statedM - countedM) < countedM / 4);
  if (counted && !gaveUp) return counted;
  if (path && pathM >= statedM / 2) return path;
  const summed = speed?.v && keepIfDense(buildSummedProgress(speed, statedM, spanS));
  return getTotalM(summed) > pathM ? summed : path;
}
