import { Workbox } from "workbox-window";
import { APP_PATH } from "../config";

export function onAppUpdate(offer: (apply: () => void) => void) {
  // Only an exported app has the worker, and browsers allow it only on HTTPS and localhost.
  if (__DEV__ || !window.isSecureContext) return;
  const workbox = new Workbox(`${APP_PATH}/sw.js`);

  workbox.addEventListener("waiting", () => {
    // Every tab reloads, since the files of the version that it runs are gone.
    workbox.addEventListener("controlling", () => location.reload());
    offer(() => workbox.messageSkipWaiting());
  });

  // Both calls fail while offline, and the next visit tries again.
  workbox.register().catch(console.warn);
  // An installed app can stay open for weeks without loading a page.
  document.addEventListener("visibilitychange", () => {
    if (!document.hidden) workbox.update().catch(console.warn);
  });
}
