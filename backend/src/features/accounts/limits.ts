import type { RateLimit } from "../../shared/rateLimits";

const QUARTER_HOUR = 900;
const HOUR = 3600;

// A whole club may share one network address, so these two are far above one person's needs.
export const SIGN_UPS_PER_NETWORK: RateLimit = { purpose: "sign_up", points: 1000, seconds: HOUR };
export const MISSES_PER_NETWORK: RateLimit = {
  purpose: "password_by_network",
  points: 500,
  seconds: QUARTER_HOUR,
};

// The tight limit is per network too, so that a stranger's guesses do not lock the owner out.
export const MISSES_PER_ACCOUNT_AND_NETWORK: RateLimit = {
  purpose: "password_by_account_and_network",
  points: 10,
  seconds: QUARTER_HOUR,
};
export const MISSES_PER_ACCOUNT: RateLimit = {
  purpose: "password_by_account",
  points: 100,
  seconds: HOUR,
};
export const MISSES_WHILE_SIGNED_IN: RateLimit = {
  purpose: "password_check",
  points: 10,
  seconds: QUARTER_HOUR,
};

export const CODES_PER_ADDRESS: RateLimit = { purpose: "mailed_code", points: 5, seconds: HOUR };
export const RESETS_PER_NETWORK: RateLimit = {
  purpose: "password_reset",
  points: 600,
  seconds: HOUR,
};
export const RESET_MISSES_PER_ADDRESS: RateLimit = {
  purpose: "reset_code",
  points: 10,
  seconds: HOUR,
};
