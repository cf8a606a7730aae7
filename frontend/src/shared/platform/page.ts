/** What only a web page needs. A phone has no document and no other tabs. */

export function describePage(_page: { language: string; scheme: "light" | "dark" }) {}

export function reloadWhenAnotherTabStores(_key: string) {}

export function openStartPage() {}
