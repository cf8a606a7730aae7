import { APP_PATH } from "../config";

export function describePage({ language, scheme }: { language: string; scheme: "light" | "dark" }) {
  document.documentElement.lang = language;
  document.documentElement.style.colorScheme = scheme;
}

const tabs = new BroadcastChannel("user");

/** Tabs share one cookie, so a tab starts afresh when another one signs in or out. */
export function announceUserToOtherTabs(userId: string | null) {
  tabs.postMessage(userId);
  tabs.onmessage = ({ data }) => {
    if (data !== userId) location.reload();
  };
}

/** Loading the page anew also fetches a script that failed to arrive. */
export function openStartPage() {
  location.assign(`${APP_PATH}/`);
}
