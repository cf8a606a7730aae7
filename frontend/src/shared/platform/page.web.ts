export function describePage({ language, scheme }: { language: string; scheme: "light" | "dark" }) {
  document.documentElement.lang = language;
  document.documentElement.style.colorScheme = scheme;
}

const tabs = new BroadcastChannel("user");

/** Tabs share one cookie, so a tab starts afresh when another one signs in or out. */
export function announceUserToOtherTabs(userId: string | null) {
  tabs.postMessage(userId);
  tabs.onmessage = ({ data }) => {
    if (data !== userId) reloadPage();
  };
}

export function reloadPage() {
  location.reload();
}
