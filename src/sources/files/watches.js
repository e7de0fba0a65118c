const WATCHES =
  /watch|forerunner|f[eē]nix|epix|enduro|instinct|v[ií]vo|venu|marq|tactix|descent|polar|suunto|coros|amazfit|fitbit|tomtom|rival/i;
const NOT_WATCHES = /polar.*(flow|beat|v650|m4[56]0)|suunto.?app|coros.?dura/i;

/** Whether a device's name is a watch's, and not that of a bike computer, a phone or a web service. */
export const isWatchName = (name) => WATCHES.test(name) && !NOT_WATCHES.test(name);
