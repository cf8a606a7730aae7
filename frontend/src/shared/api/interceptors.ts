import type { Store } from "@reduxjs/toolkit";
import type { AxiosError } from "axios";
import { i18n } from "../i18n/i18n";
import { isOutage, toApiError } from "./apiError";
import { connectionLost } from "./connection";
import { http } from "./http";
import { createIdempotencyKeys } from "./idempotency";
import { selectServerUrl, selectUserId, signedOut } from "./session";
import { accessToken, keepTokens } from "./tokens";

type SessionStore = Store<Parameters<typeof selectUserId>[0]>;

const KEY_HEADER = "Idempotency-Key";
const BEARER = "Bearer ";

function addressRequests(store: SessionStore) {
  http.interceptors.request.use((config) => {
    config.baseURL ??= selectServerUrl(store.getState());
    config.headers.set("Accept-Language", i18n.language);
    return config;
  });
}

function keyWrites() {
  const keys = createIdempotencyKeys();
  http.interceptors.request.use((config) => {
    if (config.method !== "get" && !config.headers.has(KEY_HEADER)) {
      config.headers.set(KEY_HEADER, keys.keyFor(config));
    }
    return config;
  });
  http.interceptors.response.use(
    (response) => {
      keys.answered(response.config);
      return response;
    },
    (error: AxiosError) => {
      const { response } = error;
      if (response && response.status < 500) keys.answered(response.config);
      throw error;
    },
  );
}

function authenticate(store: SessionStore) {
  http.interceptors.request.use(async (config) => {
    // A refresh token outlives a sign-out that is still unsent, and must open nothing meanwhile.
    if (config.anonymous || !selectUserId(store.getState())) return config;
    config.headers.setAuthorization(BEARER + (await accessToken()));
    return config;
  });
  http.interceptors.response.use(null, async (error: AxiosError) => {
    const { config, response } = error;
    if (!config || response?.status !== 401 || !selectUserId(store.getState())) throw error;
    // The refresh is the one anonymous request that can be refused while someone is signed in.
    if (config.anonymous || config.tokenRenewed) {
      store.dispatch(signedOut("expired"));
      await keepTokens(null);
      throw error;
    }
    await accessToken(String(config.headers.Authorization).slice(BEARER.length));
    return http.request({ ...config, tokenRenewed: true });
  });
}

function noticeOutages(store: SessionStore) {
  http.interceptors.response.use(null, (error: AxiosError) => {
    const toOurServer = error.config?.baseURL === selectServerUrl(store.getState());
    if (toOurServer && error.code !== "ERR_CANCELED" && isOutage(toApiError(error))) {
      store.dispatch(connectionLost());
    }
    throw error;
  });
}

export function interceptRequests(store: SessionStore) {
  http.interceptors.request.clear();
  http.interceptors.response.clear();
  addressRequests(store);
  authenticate(store);
  keyWrites();
  noticeOutages(store);
}
