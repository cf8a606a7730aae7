import { attempt, isNull, isPlainObject, mapValues, omit, omitBy, range } from "es-toolkit";
import { paramsOf } from "../../support/client";
import { FORM_PARTS, HEADERS, NUMBERS, STRUCTURES, TEXTS } from "./oddValues";
import { formWith, inUrl, jsonOf } from "./wire";

const QUOTED_TEXTS = TEXTS.map((text) => JSON.stringify(text));
const BROKEN_ESCAPES = ["%", "%E0%A4%A", "%ED%A0%80", "%FF"];
const IN_URL = [...TEXTS.filter(Boolean).map(inUrl), ...BROKEN_ESCAPES];

const AN_ID = '"5b0f8e1c-3d52-4c7a-9f10-6a2e4d8b7c31"';
const INSTANTS = QUOTED_TEXTS.filter((text) => text.endsWith('Z"'));

const anyJson = (choose) => choose(choose([QUOTED_TEXTS, QUOTED_TEXTS, NUMBERS, STRUCTURES]));
const fieldOf = (schema, choose) => choose(Object.keys(schema.shape));

/** Cuts the bytes short, or overwrites a few of them. */
function damage(content, choose) {
  const bytes = Buffer.from(content);
  const somewhere = () => choose(range(bytes.length));
  if (choose([true, false])) return bytes.subarray(0, somewhere());
  for (const place of range(3).map(somewhere))
    bytes[place] = choose([0x00, 0x22, 0x5c, 0x7b, 0xff]);
  return bytes;
}

// The server takes null for a field that was left out.
const withoutNulls = (body) => (isPlainObject(body) ? omitBy(body, isNull) : body);

function withJson({ endpoint }, content) {
  const [, isSound] = attempt(
    () => endpoint.body.safeParse(withoutNulls(JSON.parse(content))).success,
  );
  return { content, isMalformed: content.length > 0 && !isSound };
}

function withQuery(draft, changes) {
  const query = { ...draft.query, ...changes };
  const decoded = mapValues(query, (value) => new URLSearchParams(`v=${value}`).get("v"));
  return { query, isMalformed: !draft.endpoint.query.safeParse(decoded).success };
}

/** These look like the sort keys of one list or another, and so get as far as the database. */
const sortKeys = (choose) => [
  choose(NUMBERS),
  `[true,${choose(NUMBERS)}]`,
  `[${choose(NUMBERS)},${choose(NUMBERS)},${AN_ID}]`,
  `[${choose(INSTANTS)},${AN_ID}]`,
  `[${choose(INSTANTS)},${AN_ID},${choose(NUMBERS)}]`,
  choose(QUOTED_TEXTS),
];

/**
 * Ways to spoil a sound request. `spoil` gives the pieces that it replaces, and `isMalformed` where
 * the request has to be refused. The others are merely odd, and may be accepted.
 */
export const SPOILERS = {
  field: {
    fits: (endpoint) => endpoint.body,
    spoil(draft, choose) {
      const value = anyJson(choose);
      const terms = jsonOf({ covered: value, excluded: value, evidence: value });
      const json = choose([value, value, value, value, `[${value}]`, terms]);
      const field = fieldOf(draft.endpoint.body, choose);
      return withJson(draft, jsonOf({ ...draft.fields, [field]: json }));
    },
  },
  body: {
    fits: (endpoint) => endpoint.body,
    spoil(draft, choose) {
      const incomplete = jsonOf(omit(draft.fields, [fieldOf(draft.endpoint.body, choose)]));
      return withJson(draft, choose([incomplete, anyJson(choose), damage(draft.content, choose)]));
    },
  },
  path: {
    fits: (endpoint) => paramsOf(endpoint).length > 0,
    spoil: ({ params }, choose) => ({
      params: { ...params, [choose(Object.keys(params))]: choose(IN_URL) },
      isMalformed: true,
    }),
  },
  query: {
    fits: (endpoint) => endpoint.query,
    spoil(draft, choose) {
      const field = fieldOf(draft.endpoint.query, choose);
      const twice = { query: { [field]: `1&${field}=2` }, isMalformed: true };
      return choose([twice, ...range(3).map(() => withQuery(draft, { [field]: choose(IN_URL) }))]);
    },
  },
  cursor: {
    fits: (endpoint) => endpoint.query?.shape.cursor,
    spoil: (draft, choose) =>
      withQuery(draft, { cursor: Buffer.from(choose(sortKeys(choose))).toString("base64url") }),
  },
  header: {
    fits: () => true,
    spoil({ endpoint, headers }, choose) {
      const name = choose(Object.keys(HEADERS));
      return {
        headers: { ...headers, [name]: choose(HEADERS[name]) },
        isMalformed: name === "Authorization" && endpoint.access !== "public",
      };
    },
  },
  multipart: {
    fits: (endpoint) => endpoint.upload,
    spoil: ({ file, content }, choose) =>
      choose([
        { content: content.subarray(0, choose(range(file.length))), isMalformed: true },
        { content: choose(FORM_PARTS), isMalformed: true },
        { content: formWith(file, choose(FORM_PARTS)) },
        { content: formWith(damage(file, choose)) },
      ]),
  },
};
