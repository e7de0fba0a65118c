// Makes Node as poor as the Hermes that React Native 0.86 ships: what that lacks is gone, and what it silently
// gets wrong fails the test, also where the app or a library catches the error.
import { TextDecoder } from 'expo/src/winter/TextDecoder';

const TypedArray = Object.getPrototypeOf(Float64Array);
const IteratorPrototype = Object.getPrototypeOf(Object.getPrototypeOf([].values()));
const TYPED_ARRAYS = Object.getOwnPropertyNames(globalThis).filter((name) => /^\w+\d\w*Array$/.test(name));

const LACKING = [
  [globalThis, 'Atomics FinalizationRegistry Iterator WebAssembly'],
  [Array, 'fromAsync'],
  [Array.prototype, 'toSorted'],
  [ArrayBuffer.prototype, 'resize transfer transferToFixedLength'],
  [Intl, 'DisplayNames DurationFormat ListFormat Locale PluralRules RelativeTimeFormat Segmenter'],
  [Intl.DateTimeFormat.prototype, 'formatRange formatRangeToParts'],
  [Intl.NumberFormat.prototype, 'formatRange formatRangeToParts formatToParts'],
  [IteratorPrototype, 'drop every filter find flatMap forEach map reduce some take toArray'],
  [Map, 'groupBy'],
  [Object, 'groupBy'],
  [TypedArray.prototype, 'toReversed toSorted with'],
  // Jest lends each test Node's own Uint8Array, which has other ancestors.
  [Object.getPrototypeOf(Uint8Array).prototype, 'toReversed toSorted with'],
];
for (const [owner, names] of LACKING) names.split(' ').forEach((name) => delete owner[name]);

// A phone's reads only UTF-8.
Object.defineProperty(globalThis, 'TextDecoder', { value: TextDecoder, configurable: true, writable: true });

const faults = [];

function fail(message) {
  faults.push(new Error(message));
  throw faults.at(-1);
}

/** Gives what has gone wrong since the last call. Whatever is left when a test ends fails it. */
export const takeHermesFaults = () => faults.splice(0);

afterEach(() => {
  const [fault] = takeHermesFaults();
  if (fault) throw fault;
});

function checkArrayLike(source) {
  if (source?.[Symbol.iterator] && source.length === undefined)
    fail('Hermes makes an empty typed array of a Set or an iterator. Spread it into an array first.');
}

for (const name of TYPED_ARRAYS) {
  const Original = globalThis[name];
  const from = (source, ...rest) => (checkArrayLike(source), Original.from(source, ...rest));
  globalThis[name] = new Proxy(Original, {
    get: (target, key) => (key === 'from' ? from : target[key]),
    construct(target, values, newTarget) {
      checkArrayLike(values[0]);
      return Reflect.construct(target, values, newTarget === globalThis[name] ? target : newTarget);
    },
  });
}

const sortTyped = TypedArray.prototype.sort;
TypedArray.prototype.sort = function sort(compare) {
  if (!compare && this.includes(NaN))
    fail('Hermes leaves a typed array that holds NaN out of order. Drop those first.');
  return sortTyped.call(this, compare);
};

const parseDate = Date.parse;

function checkDate(text) {
  if (typeof text === 'string' && /^\d{4}-\d\d/.test(text) && Number.isNaN(parseDate(text)))
    fail(`Hermes would make a date of "${text}", rolling over what is out of range.`);
}

Date.parse = (text) => (checkDate(text), parseDate(text));
globalThis.Date = new Proxy(Date, {
  construct: (target, values, newTarget) => (
    checkDate(values[0]),
    Reflect.construct(target, values, newTarget)
  ),
});
