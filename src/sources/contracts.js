/**
 * What the app needs from outside. Each has a real form and a stand-in; the shell picks, once.
 *
 * @typedef {import('@/domain/workout/shapes').WorkoutHeader} WorkoutHeader
 * @typedef {import('@/domain/workout/shapes').Samples} Samples
 * @typedef {import('@/domain/workout/shapes').Route} Route
 * @typedef {import('@/domain/score/shapes').WeatherHour} WeatherHour
 *
 * @typedef {'unasked' | 'granted' | 'denied' | 'unknown' | 'unavailable'} HealthAccess iOS hides the answer
 * @typedef {{status: 'ready', route: Route} | {status: 'none' | 'consent'}} RouteAnswer
 *
 * @typedef {object} WorkoutBatch
 * @property {WorkoutHeader[]} workouts New or changed ones; a first read goes from the newest to the oldest
 * @property {string[]} deletedIds
 * @property {string | null} cursor Opaque; the next call takes it
 * @property {boolean} hasMore
 * @property {{after: number, before: number, ids: string[]}} [listedSpan] The ids of every workout in the store that starts
 *   between these instants. One starts at `after`, which proves that its history reaches that far
 * @property {string} [accessKey] Differs between two listings from one cursor if other types can be read by now
 *
 * @typedef {Samples & {partial?: boolean}} HealthSamples Partial where a series failed, and may be read later
 *
 * @typedef {object} HealthSource Read-only. A call rejects with SourceBusy when the store cannot be read for now.
 * @property {'sample' | 'healthKit' | 'healthConnect'} kind
 * @property {(wasAsked?: () => Promise<boolean>) => Promise<HealthAccess>} getAccess `wasAsked` tells a store that
 *   forgets its own prompt whether the app has ever shown it
 * @property {() => Promise<HealthAccess>} requestAccess
 * @property {(askedTypes?: string[]) => Promise<{didPrompt: boolean, askedTypes?: string[]}>} [requestNewTypes]
 *   Prompts for the types that were never asked for, so it needs the app on screen. A store that forgets which
 *   those are gives `askedTypes`, and takes them back the next time
 * @property {() => Promise<void>} openSettings Where the user can allow access, or install the store
 * @property {(since: string | null) => Promise<WorkoutBatch>} listWorkouts
 * @property {(id: string) => Promise<HealthSamples>} getSamples
 * @property {(id: string) => Promise<RouteAnswer>} getRoute
 * @property {(id: string) => Promise<RouteAnswer>} [requestRoute] Asks for consent, where getRoute needs it
 *
 * @typedef {{markUrl: string, legalUrl: string}} WeatherAttribution
 *
 * @typedef {object} WeatherSource
 * @property {'sample' | 'system' | 'none'} kind With 'none', the platform has no service and nothing calls it
 * @property {number} historyStart The earliest instant that history covers
 * @property {(lat: number, lon: number, hourStart: number, hours: number) => Promise<WeatherHour[]>} history
 * @property {(lat: number, lon: number) => Promise<WeatherHour[]>} forecast From this hour through tomorrow
 * @property {() => Promise<WeatherAttribution | null>} getAttribution
 *
 * @typedef {{status: 'found', lat: number, lon: number} | {status: 'refused' | 'off' | 'timedOut'}} PlaceAnswer
 *
 * @typedef {object} LocationSource
 * @property {(options: {mayAsk: boolean}) => Promise<PlaceAnswer>} locate Never rejects. With `mayAsk` it asks for
 *   permission, if the system still allows asking
 *
 * @typedef {object} WatchLink
 * @property {'sample' | 'appleWatch' | 'none'} kind With 'none', no watch can pair and nothing calls it
 * @property {(plan: {id: string, revision: number}) => Promise<void>} send Takes the plan's message. Resolves
 *   when the watch acknowledges that revision, stays open while it is queued, rejects if it is unreachable
 * @property {(id: string) => Promise<void>} remove Settles as `send` does
 * @property {(listener: (ack: {id: string, revision: number | null}) => Promise<void>) => () => void} onAcknowledged
 *   Every acknowledgement, late ones and those from before start-up too. A removal's has no revision
 * @property {(listener: () => Promise<void>) => () => void} [onEmpty] A new watch, or a new install, holds nothing
 * @property {(context: object) => Promise<void>} shareContext The hourly scores and units; the latest wins
 * @property {(listener: (run: {name: string, bytes: Uint8Array, setAside: () => Promise<boolean>}) => Promise<void>) => () => void} onRecording
 *   A run that the watch guided. It is offered again until the listener resolves. `setAside` keeps the bytes of one
 *   that cannot be read, and is true the first time
 */

/** The source is locked or rate limited: keep what is known, and try again later. */
export class SourceBusy extends Error {
  name = 'SourceBusy';
}
