import { api, errorReply } from "@rainpot/contract";
import { afterEach, beforeAll, expect, test, vi } from "vitest";
import { checksummer } from "../../support/database";
import { moneyProblems } from "../../support/money";
import { useServer } from "../../support/server";
import { counts } from "../counts";
import { foundClub } from "../everyRoute/club";
import { soundInputs } from "../everyRoute/soundInputs";
import { seededChance } from "../simulation/chance";
import { HUGE_LIST_IN_FORM, pileOfMarks } from "./oddValues";
import { SPOILERS } from "./spoilers";
import { abandon, addressOf, draftOf, formWith, send } from "./wire";

const SEED = Number(process.env.SEED ?? 1);
const ENDS_SIGN_INS = ["changePassword", "signOutEverywhere"];
// Fields have the most ways to go wrong.
const KINDS = [...Object.keys(SPOILERS), "field", "field", "field", "field", "body", "path"];

const server = useServer({ env: { RATE_LIMIT_FACTOR: "100000", PROXY_HOPS: "1" } });
const drafts = new Map();
let club, inputs, checksums, loggedErrors;

beforeAll(async () => {
  club = await foundClub(server);
  inputs = soundInputs(club);
  checksums = await checksummer(server.db);
  loggedErrors = vi.spyOn(server.context.log, "error");
});

afterEach(() => expect(loggedErrors.mock.calls).toEqual([]));

async function soundDraft(route) {
  if (!drafts.has(route)) {
    const { people } = club;
    const caller = ENDS_SIGN_INS.includes(route)
      ? await server.signUp()
      : (people[api[route].access] ?? people.owner);
    drafts.set(route, draftOf(api[route], await inputs[route](caller), caller));
  }
  return drafts.get(route);
}

async function sendSpoilt(kind, choose) {
  const { fits, spoil } = SPOILERS[kind];
  const route = choose(Object.keys(api).filter((name) => fits(api[name])));
  const sound = await soundDraft(route);
  const draft = { ...sound, ...spoil(sound, choose) };
  const what = `${route}, spoilt in its ${kind}: ${addressOf(draft)} ${draft.content}`.slice(
    0,
    600,
  );

  const before = await checksums();
  const { status, reply } = await send(server.url, draft).catch((cause) => {
    throw new Error(`No answer to ${what}`, { cause });
  });

  if (status < 300 && !draft.isMalformed) {
    if (draft.endpoint.method !== "GET") drafts.delete(route);
    return "accepted";
  }
  expect.soft(`${status}`, what).toMatch(/^4/);
  expect.soft(JSON.parse(reply || "{}"), what).toEqual(expect.schemaMatching(errorReply));
  // A well-formed guess at a mailed code has to use up an attempt.
  const isGuess = !draft.isMalformed && reply.includes('"wrong_code"');
  if (!isGuess) expect.soft(await checksums(), what).toEqual(before);
  return draft.isMalformed ? "malformed" : "refused";
}

test(
  `${counts.malformedRequests} malformed requests from seed ${SEED} are refused, and change nothing`,
  { timeout: 120_000 + 200 * counts.malformedRequests },
  async () => {
    const choose = seededChance(SEED).pick;
    const sent = { malformed: 0, refused: 0, accepted: 0 };
    while (sent.malformed < counts.malformedRequests)
      sent[await sendSpoilt(choose(KINDS), choose)]++;
    console.log(
      `${sent.malformed} malformed requests were refused. Of the odd ones sent between them, ` +
        `${sent.refused} were refused and ${sent.accepted} accepted.`,
    );
  },
);

test("a megabyte of accents on one letter does not hang the server", async () => {
  const content = JSON.stringify({ text: pileOfMarks(500_000) });

  const { status } = await send(server.url, { ...(await soundDraft("previewRoster")), content });

  expect(status).toBe(200);
});

test("nor does a form field that names a place in a huge list", async () => {
  const draft = await soundDraft("uploadPhoto");
  const content = formWith(draft.file, HUGE_LIST_IN_FORM);

  expect((await send(server.url, { ...draft, content })).status).toBe(400);
});

test.each(["uploadPhoto", "createPool"])(
  "%s is dropped if its sender leaves halfway",
  async (route) => {
    const draft = await soundDraft(route);
    const before = await checksums();

    await abandon(server.url, draft);

    expect(await server.anonymous.getHealth()).toEqual({ status: "ok" });
    expect(await checksums()).toEqual(before);
  },
);

test("the odd values that were accepted spoil no later read, job or sum", async () => {
  for (const route of Object.keys(api).filter((name) => api[name].method === "GET")) {
    expect.soft((await send(server.url, await soundDraft(route))).status, route).toBe(200);
  }
  // Delivering it all would take long, and it is the writing of a mail that odd text could break.
  vi.spyOn(server.context.mailer, "sendMail").mockResolvedValue(undefined);
  await server.finishJobs();

  expect(await server.db.rows("SELECT last_error FROM graphile_worker.jobs")).toEqual([]);
  expect(await moneyProblems(server)).toEqual([]);
});
