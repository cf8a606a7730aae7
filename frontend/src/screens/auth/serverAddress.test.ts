import { expect, test } from "vitest";
import { serverUrlFrom } from "./serverAddress";

test.each([
  ["pools.example.org", "https://pools.example.org"],
  [" Pools.Example.ORG/ ", "https://pools.example.org"],
  ["HTTPS://pools.example.org/app/join/ABCD2345", "https://pools.example.org"],
  ["pools.example.org:8443", "https://pools.example.org:8443"],
  ["http://localhost:4000", "http://localhost:4000"],
])("%j names the server %s", (typed, url) => {
  expect(serverUrlFrom(typed)).toBe(url);
});

test.each(["", "my club", "kim@example.org", "ftp://example.org", "https://"])(
  "%j names no server",
  (typed) => {
    expect(serverUrlFrom(typed)).toBeUndefined();
  },
);
