/** Health Connect names an app only by its package. These are the ones whose package does not spell their name. */
const APP_NAMES = new Map([
  ['cc.pacer.androidapp', 'Pacer'],
  ['com.fitnesskeeper.runkeeper.pro', 'Runkeeper'],
  ['com.garmin.android.apps.connectmobile', 'Garmin Connect'],
  ['com.google.android.apps.fitness', 'Google Fit'],
  ['com.google.android.apps.healthdata', 'Health Connect'],
  ['com.huami.watch.hmwatchmanager', 'Zepp'],
  ['com.mapmyrun.android2', 'MapMyRun'],
  ['com.nike.plusgps', 'Nike Run Club'],
  ['com.onepeloton.callisto', 'Peloton'],
  ['com.ouraring.oura', 'Oura'],
  ['com.runtastic.android', 'adidas Running'],
  ['com.sec.android.app.shealth', 'Samsung Health'],
  ['com.stt.android', 'Sports Tracker'],
  ['com.stt.android.suunto', 'Suunto'],
  ['com.wahoofitness.fitness', 'Wahoo'],
  ['com.xiaomi.wearable', 'Mi Fitness'],
  ['com.yf.smart.coros.dist', 'COROS'],
  ['fi.polar.polarflow', 'Polar Flow'],
]);

const PACKAGE = /^[a-z]\w*(\.[a-z]\w*)+$/i;
const FILLER = /^(com|co|org|net|android|apps?|mobile|github|gitlab)$/i;

/** The name that a user knows an Android app by. Failing that, its maker: `com.strava` is Strava. */
export function getAppName(packageName) {
  if (APP_NAMES.has(packageName)) return APP_NAMES.get(packageName);
  if (!PACKAGE.test(packageName)) return packageName;
  const [, ...words] = packageName.split('.');
  const maker = words.find((word) => !FILLER.test(word)) ?? words[0];
  return maker[0].toUpperCase() + maker.slice(1).replace(/_/g, ' ');
}
