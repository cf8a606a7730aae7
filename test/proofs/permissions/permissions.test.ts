import { randomUUID } from "node:crypto";
import { api, photoIdOf, thumbnailUrl } from "@rainpot/contract";
import { difference, pick, sortBy } from "es-toolkit";
import { beforeAll, describe, expect, onTestFinished, test, vi } from "vitest";
import { ApiFailure, paramsOf } from "../../support/client";
import { checksummer } from "../../support/database";
import { poolDetails } from "../../support/pools";
import { useServer } from "../../support/server";
import { foundClub, ROLES } from "../everyRoute/club";
import { soundInputs } from "../everyRoute/soundInputs";

const OUTSIDERS = ["stranger", "removed"];
const INSIDERS = ["member", "juror", "owner", "organizer"];

const ADMITTED_BY_ACCESS = {
  public: ROLES,
  user: [...OUTSIDERS, ...INSIDERS],
  member: INSIDERS,
  juror: ["juror"],
  owner: ["owner"],
  organizer: ["organizer"],
};

const admittedTo = (route) =>
  route === "deletePost" ? ["owner", "organizer"] : ADMITTED_BY_ACCESS[api[route].access];

const server = useServer({ env: { RATE_LIMIT_FACTOR: "100" } });
let club, inputs, checksums;

beforeAll(async () => {
  club = await foundClub(server);
  inputs = soundInputs(club);
  checksums = await checksummer(server.db);
});

/** The status, and all that a refusal says. */
const outcomeOf = (person, route, input) =>
  person[route](input).then(
    () => ({ status: "yes" }),
    (error) => {
      if (!(error instanceof ApiFailure)) throw error;
      return pick(error, ["status", "code", "fields", "params"]);
    },
  );

async function changingNothing(what, attempt) {
  const before = await checksums();
  const result = await attempt();
  expect(await checksums(), what).toEqual(before);
  return result;
}

const refusalOf = (person, route, input) =>
  changingNothing(route, () => outcomeOf(person, route, input));

/** A refusal is a bare code, and tells an outsider no more than a made-up id would. */
async function tryWithoutRight(role, route, input) {
  const person = club.people[role];
  const refusal = await outcomeOf(person, route, input);
  const status = ADMITTED_BY_ACCESS.user.includes(role) ? 403 : 401;
  expect.soft(refusal, `${route} by ${role}`).toEqual({ status, code: expect.any(String) });

  if (OUTSIDERS.includes(role)) {
    const madeUp = Object.fromEntries(paramsOf(api[route]).map((name) => [name, randomUUID()]));
    const ofNothing = await outcomeOf(person, route, { ...input, ...madeUp });
    expect.soft(refusal, `${route} by ${role}`).toEqual(ofNothing);
  }
  return refusal.status;
}

/** Those who must be refused send the very request that then works for someone else. */
async function tryEveryRole(route) {
  const statuses = {};
  for (const role of admittedTo(route)) {
    const input = await inputs[route](club.people[role]);
    const untried = difference(ROLES, [...admittedTo(route), ...Object.keys(statuses)]);
    if (untried.length > 0) {
      await changingNothing(route, async () => {
        for (const other of untried) statuses[other] = await tryWithoutRight(other, route, input);
      });
    }
    statuses[role] = (await outcomeOf(club.people[role], route, input)).status;
    // A 409 is the rules' objection: an organizer cannot leave, and all here have business pending.
    expect.soft(statuses[role], `${route} by ${role}`).toBeOneOf(["yes", 409]);
  }
  return ROLES.map((role) => statuses[role]);
}

describe("a record of another pool or person", () => {
  const routesWithPhotos = Object.keys(api).filter((route) => api[route].body?.shape.photoUrls);

  test.each(routesWithPhotos)("is refused as a photo by %s", async (route) => {
    const { owner, member } = club.people;
    const input = { ...(await inputs[route](owner)), photoUrls: await club.photosOf(member) };

    expect(await refusalOf(owner, route, input)).toMatchObject({ code: "unknown_photo" });
  });

  test("is no more use in one's own pool than a made-up one", async () => {
    const { stranger, organizer, owner, member, juror } = club.people;
    const { id } = await stranger.createPool(poolDetails());
    const invite = await organizer.createInvite({ id: club.forming.id });
    await juror.askQuestion({ id: club.claim.id, body: "Where was it kept?" });
    const question = await server.db.one("SELECT id FROM claim_questions");
    const claim = await inputs.fileClaim(owner);
    const statement = await inputs.addCaseStatement();
    const [neighbours] = (await member.listItems({ id: claim.id })).items;

    for (const [person, route, input, field, foreign] of [
      [stranger, "revokeInvite", { id }, "inviteId", invite],
      [stranger, "removeMember", { id }, "userId", owner],
      [stranger, "handOverPool", { id }, "userId", owner],
      [owner, "fileClaim", claim, "itemId", club.item],
      [owner, "fileClaim", claim, "itemId", neighbours],
      [owner, "addCaseStatement", statement, "questionId", question],
    ]) {
      const naming = (id) => refusalOf(person, route, { ...input, [field]: id });
      const refusal = await naming(foreign.id);
      expect(refusal, route).toHaveProperty("code");
      expect(refusal, route).toEqual(await naming(randomUUID()));
    }
  });

  test("is in none of a stranger's own lists", async () => {
    const lists = Object.keys(api).filter((route) => {
      const { method, access } = api[route];
      return method === "GET" && access === "user";
    });
    const { stranger, owner } = club.people;

    for (const route of lists) {
      const reply = JSON.stringify(await stranger[route](await inputs[route](stranger)));
      for (const id of [club.forming.id, club.claim.poolId, club.claim.id, owner.id]) {
        expect(reply, route).not.toContain(id);
      }
    }
  });
});

describe("someone who has left", () => {
  test("keeps their refund, and no hold on their post or invite", async () => {
    const { owner } = club.people;
    const { id } = await club.formingPool({ payers: [owner], membersMayInvite: true });
    const post = await owner.createPost({ id, body: "I am moving away." });
    const invite = await owner.createInvite({ id });
    await owner.leavePool({ id });

    const denied = { status: 403, code: "access_denied" };
    expect(await refusalOf(owner, "deletePost", { id: post.id })).toEqual(denied);
    expect(await refusalOf(owner, "revokeInvite", { id, inviteId: invite.id })).toEqual(denied);
    expect(await refusalOf(owner, "createInvite", { id })).toEqual(denied);
    expect((await owner.listTransfers()).items[0]).toMatchObject({ poolId: id, kind: "refund" });
  });

  test("can load the photos that they were shown for half an hour at most", async () => {
    const [url] = (await club.people.member.getClaim({ id: club.claim.id })).photoUrls;
    const links = [url, thumbnailUrl(url), `${server.url}/photos/${photoIdOf(url)}`];
    const statuses = () => Promise.all(links.map(async (link) => (await fetch(link)).status));
    expect(await statuses()).toEqual([200, 200, 403]);

    vi.setSystemTime(Date.now() + 30 * 60_000);
    onTestFinished(() => vi.useRealTimers());

    expect(await statuses()).toEqual([403, 403, 403]);
  });
});

// This comes last, because one of the routes signs everyone out.
test("every route admits the roles that the contract names, and no other", async () => {
  expect(Object.keys(inputs).sort()).toEqual(Object.keys(api).sort());
  const line = (route, access, cells) =>
    `${route.padEnd(44)}${access.padEnd(10)}${cells.map((cell) => `${cell}`.padStart(10)).join("")}\n`;

  let table = line("route", "access", ROLES);
  for (const route of sortBy(Object.keys(api), [(route) => route === "signOutEverywhere"])) {
    const { method, path, access } = api[route];
    table += line(`${method.padEnd(7)}${path}`, access, await tryEveryRole(route));
  }

  await expect(table).toMatchFileSnapshot("table.txt");
});
