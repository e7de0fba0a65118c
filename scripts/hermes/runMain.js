/* global HERMES_INPUT */
import './standIns/globals';
import { runTimersUntil } from './standIns/timers';

function withBytes(key, value) {
  const text = value?.$bytes;
  if (text === undefined) return value;
  const bytes = new Uint8Array(text.length);
  for (let i = 0; i < text.length; i++) bytes[i] = text.charCodeAt(i);
  return bytes;
}

/** The VM's side of `runOnHermes`: the last line that it prints is the answer. */
export function runMain(main) {
  const answered = Promise.resolve()
    .then(() => main(JSON.parse(HERMES_INPUT, withBytes)))
    .then((output = null) => print(JSON.stringify({ output })))
    .catch((error) => print(error.stack, error.cause?.stack ?? ''));
  runTimersUntil(answered);
}
