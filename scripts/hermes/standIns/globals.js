// What a phone has and the packaged VM lacks. Nothing that a phone lacks may be added here.
import { TextDecoder } from 'expo/src/winter/TextDecoder';

function at(index) {
  return this[index < 0 ? this.length + index : index];
}
for (const { prototype } of [Array, String, Object.getPrototypeOf(Uint8Array)]) {
  if (!prototype.at) Object.defineProperty(prototype, 'at', { value: at });
}

Promise.allSettled ??= (promises) =>
  Promise.all(
    Array.from(promises, (promise) =>
      Promise.resolve(promise).then(
        (value) => ({ status: 'fulfilled', value }),
        (reason) => ({ status: 'rejected', reason }),
      ),
    ),
  );

Symbol.asyncIterator ??= Symbol.for('Symbol.asyncIterator');
globalThis.TextDecoder = TextDecoder;
globalThis.TextEncoder ??= class {
  encode = (text) => Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
};
globalThis.console ??= { log: print, info: print, warn: print, error: print };
globalThis.performance ??= { now: Date.now };

// Only as much as the app's plural rules ask of it. Dates are formatted by the phone's own system.
globalThis.Intl ??= {
  NumberFormat: class {
    format = String;
    resolvedOptions = () => ({});
  },
};
