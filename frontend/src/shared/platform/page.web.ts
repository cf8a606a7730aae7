import { APP_PATH } from "../config";

export function describePage({ language, scheme }: { language: string; scheme: "light" | "dark" }) {
  document.documentElement.lang = language;
  document.documentElement.style.colorScheme = scheme;
}

export function reloadWhenAnotherTabStores(key: string) {
  window.addEventListener("storage", (change) => {
    if (change.key === key) location.reload();
  });
}

/** Loading the page anew also fetches a script that failed to arrive. */
export function openStartPage() {
  location.assign(`${APP_PATH}/`);
}
