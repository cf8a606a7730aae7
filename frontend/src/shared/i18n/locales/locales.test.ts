import { flattenObject, mapValues } from "es-toolkit";
import { expect, test } from "vitest";
import * as deSignedIn from "./de/signedIn";
import * as deSignedOut from "./de/signedOut";
import * as enSignedIn from "./en/signedIn";
import * as enSignedOut from "./en/signedOut";

// A singular may spell out its count.
const valuesNamedIn = (text) =>
  mapValues(
    flattenObject(text),
    (sentence) => new Set(String(sentence).match(/{{(?!count).+?}}/g)),
  );

test("each German sentence shows the same values as its English one", () => {
  expect(valuesNamedIn({ ...deSignedOut, ...deSignedIn })).toEqual(
    valuesNamedIn({ ...enSignedOut, ...enSignedIn }),
  );
});

test("the sentences that explain the rules write out none of their figures", () => {
  const text = JSON.stringify([enSignedOut.auth, deSignedOut.auth]);
  expect(text).not.toMatch(/\d|five|fünf/);
});
