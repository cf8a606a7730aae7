import type { Routes } from "../../shared/routes/navigation";
import type { IconName } from "../../shared/ui/icons";

/** The screens of a pool that its Overview leads to. */
export const DESTINATIONS = {
  addItem: { route: "AddItem", icon: "add" },
  pay: { route: "Pay", icon: "card" },
  renew: { route: "Renewal", icon: "renew" },
  payment: { route: "Pay", icon: "card" },
  retry: { route: "Pay", icon: "refresh" },
  invite: { route: "Invite", icon: "invite" },
  start: { route: "PoolSettings", icon: "start" },
  fileClaim: { route: "FileClaim", icon: "claim" },
  items: { route: "MyItems", icon: "item" },
  claims: { route: "Claims", icon: "jury" },
  books: { route: "Books", icon: "books" },
  summary: { route: "CloseSummary", icon: "document" },
  settings: { route: "PoolSettings", icon: "settings" },
} as const satisfies Record<string, { route: keyof Routes; icon: IconName }>;

export type Destination = keyof typeof DESTINATIONS;
