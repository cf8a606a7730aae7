import { accountEndpoints, type Tokens } from "@rainpot/contract/accounts";
import { refreshTokenStore } from "../platform/refreshTokenStore";
import { request } from "./request";

interface Credentials {
  accessToken?: string;
  renewal?: Promise<string>;
  revocation?: Promise<void>;
}

// Replaced at each sign-in and sign-out, so that a late renewal cannot revive an ended sign-in.
let credentials: Credentials = {};

export async function keepTokens(tokens: Tokens | null) {
  credentials = { accessToken: tokens?.accessToken };
  await refreshTokenStore.write(tokens?.refreshToken);
}

async function renew(held: Credentials) {
  try {
    const refreshToken = await refreshTokenStore.read();
    const tokens = await request(accountEndpoints.refreshSession, { body: { refreshToken } });
    if (held === credentials) await keepTokens(tokens);
    return tokens.accessToken;
  } finally {
    held.renewal = undefined;
  }
}

/** A token other than the `refused` one. Callers that need a new one share a single refresh. */
export async function accessToken(refused?: string) {
  if (credentials.accessToken && credentials.accessToken !== refused)
    return credentials.accessToken;
  credentials.renewal ??= renew(credentials);
  return credentials.renewal;
}

async function revoke(held: Credentials) {
  try {
    const refreshToken = await refreshTokenStore.read();
    await request(accountEndpoints.signOut, { body: { refreshToken } });
    await keepTokens(null);
  } finally {
    held.revocation = undefined;
  }
}

/** Ends the sign-in on the server. Callers share one request, as a late one would end the next too. */
export const revokeTokens = () => (credentials.revocation ??= revoke(credentials));
