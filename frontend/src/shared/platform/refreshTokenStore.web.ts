import type { RefreshTokenStore } from "./refreshTokenStore";

/** A browser keeps the token in an HttpOnly cookie, which only the server can read or change. */
export const refreshTokenStore: RefreshTokenStore = {
  usesCookie: true,
  read: () => Promise.resolve(undefined),
  write: () => Promise.resolve(),
};
