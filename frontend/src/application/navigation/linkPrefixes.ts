import { createURL } from "expo-linking";
import { buildSettings } from "../../shared/config";

/** A phone opens the app for its own scheme, and for links to the server that it was built for. */
export const linkPrefixes = [createURL(""), buildSettings.serverUrl].filter(
  (prefix) => prefix !== undefined,
);
