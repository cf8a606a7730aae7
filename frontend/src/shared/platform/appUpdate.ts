/** Calls back, with the way to switch to it, when a new version is ready. Phones leave that to their store. */
export function onAppUpdate(_offer: (apply: () => void) => void) {}
