// Only a phone keeps exports in a cache: see the native twin. This one serves the web and Node.
export async function sweepExports() {}
export async function sweepAtLaunch() {}
