import { AxiosError } from "axios";
import { http } from "../src/shared/api/http";

export const refusal = (status, code, message = code) => ({ status, error: { code, message } });

export const NO_REPLY = Symbol("no reply");

/**
 * Answers the app's requests from a table such as `{ "GET /me": user }`. An entry may be a function
 * of the request, a `refusal` or `NO_REPLY`. Gives the list of requests, which grows as they come.
 */
export function replyWith(table) {
  const requests = [];
  http.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === "string" ? JSON.parse(config.data) : config.data;
    const request = { route, body, server: config.baseURL, headers: config.headers.toJSON() };
    requests.push(request);

    const entry = table[route] ?? refusal(404, "unknown_route");
    const data = await (typeof entry === "function" ? entry(request) : entry);
    if (data === NO_REPLY) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    const response = { config, data, headers: {}, status: data.error ? data.status : 200 };
    if (data.error) throw new AxiosError(data.error.code, undefined, config, null, response);
    return response;
  };
  return requests;
}
