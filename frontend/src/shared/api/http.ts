import axios from "axios";

declare module "axios" {
  interface AxiosRequestConfig {
    /** The request needs no sign-in, so it carries no token and a 401 renews none. */
    anonymous?: boolean;
    tokenRenewed?: boolean;
  }
}

const TIMEOUT_MS = 15_000;

// Expo's fetch cannot send a file by its `uri`, and XMLHttpRequest can.
export const http = axios.create({ adapter: "xhr", timeout: TIMEOUT_MS, withCredentials: true });
