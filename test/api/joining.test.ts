import { formatInviteCode, readInviteCode } from "@rainpot/rules";
import { describe, expect, test } from "vitest";
import {
  activePool,
  formingPool,
  moveClockTo,
  newsOf,
  payForItem,
  poolDetails,
} from "../support/pools";
import { useServer } from "../support/server";

const server = useServer();

const refused = (request, code) => expect(request).rejects.toMatchObject({ code });

describe("an invite", () => {
  test("shows the pool and lets people in, however its code is typed", async () => {
    const { pool, organizer } = await formingPool(server, { targetMembers: 8 });
    const invite = await organizer.createInvite({ id: pool.id });
    expect(invite).toMatchObject({ usesLeft: 16, expiresAt: pool.formingDeadline });
    expect(await server.anonymous.previewInvite(invite)).toEqual({
      ...poolDetails(),
      premiumAtCap: 104_000,
    });

    for (const code of [
      ` ${invite.code.toLowerCase()} `,
      formatInviteCode(invite.code),
      invite.url,
    ]) {
      const guest = await server.signUp("Guest");
      expect(await guest.getInvitation({ code })).toMatchObject({
        organizerName: "Olga",
        minMembers: 5,
        targetMembers: 8,
        terms: pool.terms,
        alreadyMember: false,
      });
      expect(await guest.joinPool({ code })).toMatchObject({ poolId: pool.id, role: "member" });
    }
    expect((await organizer.listInvites({ id: pool.id })).items[0].usesLeft).toBe(13);
  });

  test("says why it no longer works", async () => {
    const { pool, organizer, invite } = await formingPool(server);
    const [first, guest] = [await server.signUp("First"), await server.signUp("Guest")];
    const create = (wish) => organizer.createInvite({ id: pool.id, ...wish });
    async function expectTurnedAway({ code }, cause) {
      await refused(guest.getInvitation({ code }), cause);
      await refused(guest.joinPool({ code }), cause);
    }

    const [single, brief, revoked] = [
      await create({ uses: 1 }),
      await create({ days: 1 }),
      await create(),
    ];
    await first.joinPool(single);
    await organizer.revokeInvite({ id: pool.id, inviteId: revoked.id });
    moveClockTo(server, brief.expiresAt);
    await expectTurnedAway({ code: "not a code" }, "invite_unknown");
    await expectTurnedAway(single, "invite_used_up");
    await expectTurnedAway(brief, "invite_expired");
    await expectTurnedAway(revoked, "invite_revoked");
    await organizer.cancelPool(pool);
    await expectTurnedAway(invite, "invite_pool_cancelled");

    const started = await activePool(server);
    await expectTurnedAway(started.invite, "invite_pool_started");
    expect(await started.members[1].getInvitation(started.invite)).toMatchObject({
      alreadyMember: true,
    });
    await expect(started.members[1].joinPool(started.invite)).rejects.toMatchObject({
      code: "already_member",
      params: { poolId: started.pool.id },
    });
  });

  test("gives its last use to one of those who reach for it together", async () => {
    const { pool, organizer } = await formingPool(server);
    const invite = await organizer.createInvite({ id: pool.id, uses: 1 });
    const guests = await Promise.all(["Ana", "Ben", "Cem"].map((name) => server.signUp(name)));
    const outcomes = await Promise.allSettled(guests.map((guest) => guest.joinPool(invite)));
    expect(outcomes.map(({ reason }) => reason?.code ?? "in").sort()).toEqual([
      "in",
      "invite_used_up",
      "invite_used_up",
    ]);
  });

  test("cannot be found by trying code after code", async () => {
    const guest = await server.signUp("Guest");
    const tryCode = () => guest.getInvitation({ code: "AAAAAAAA" });
    for (let attempt = 0; attempt < 20; attempt++) await refused(tryCode(), "invite_unknown");
    await refused(tryCode(), "too_many_attempts");
  });

  test("comes from a member only where the pool allows it, and they manage just their own", async () => {
    const { pool, organizer, members, invite } = await formingPool(server, { joined: 2 });
    const [{ id }, ana] = [pool, members[1]];
    await refused(ana.createInvite({ id }), "organizer_only");

    await organizer.updatePool({ id, membersMayInvite: true });
    const own = await ana.createInvite({ id });
    await refused(ana.revokeInvite({ id, inviteId: invite.id }), "organizer_only");
    await ana.revokeInvite({ id, inviteId: own.id });
    expect((await ana.listInvites({ id })).items).toHaveLength(1);
    expect((await organizer.listInvites({ id })).items).toMatchObject([
      { createdByName: "Ana", state: "revoked" },
      { createdByName: "Olga", state: "open" },
    ]);
  });
});

describe("members", () => {
  test("leave a forming pool with a full refund, and may come back", async () => {
    const { pool, organizer, members, invite } = await formingPool(server, { paid: 2 });
    const ana = members[1];
    await refused(organizer.leavePool(pool), "organizer_cannot_leave");
    await ana.leavePool(pool);

    await refused(ana.getPool(pool), "access_denied");
    expect((await ana.listTransfers()).items).toMatchObject([{ kind: "refund", amount: 52_000 }]);
    expect(await organizer.getPool(pool)).toMatchObject({ paidMembers: 1, fundBalance: 52_000 });
    expect(await ana.joinPool(invite)).toMatchObject({ premiumPaid: 0, premiumDue: 0 });
  });

  test("who are removed are refunded, and return only by a new invite", async () => {
    const { pool, organizer, members, invite } = await formingPool(server, { paid: 3 });
    const [, ana, ben] = members;
    await refused(ben.removeMember({ id: pool.id, userId: ana.id }), "organizer_only");
    await organizer.removeMember({ id: pool.id, userId: ana.id });

    expect((await ana.listTransfers()).items).toMatchObject([{ amount: 52_000 }]);
    expect(await newsOf(ana, "you_were_removed")).toHaveLength(1);
    expect(await newsOf(ben, "member_removed")).toMatchObject([{ memberName: "Ana" }]);
    await refused(ana.joinPool(invite), "removed_from_pool");
    await ana.joinPool(await organizer.createInvite({ id: pool.id }));
  });

  test("who are removed let nobody in by the links that they made", async () => {
    const { pool, organizer, members, invite } = await formingPool(server, { joined: 2 });
    const [, ana] = members;
    await organizer.updatePool({ id: pool.id, membersMayInvite: true });
    const hers = await ana.createInvite({ id: pool.id });
    await organizer.removeMember({ id: pool.id, userId: ana.id });

    const friend = await server.signUp();
    await refused(friend.joinPool(hers), "invite_revoked");
    expect(await friend.joinPool(invite)).toMatchObject({ poolId: pool.id });
  });

  test("neither leave nor are removed once the pool has started", async () => {
    const { pool, organizer, members } = await activePool(server);
    await refused(members[1].leavePool(pool), "pool_started");
    await refused(organizer.removeMember({ id: pool.id, userId: members[1].id }), "pool_started");
  });

  test("are shown to the organizer by how far they have come, and reminded once a day", async () => {
    const { pool, organizer, members, invite } = await formingPool(server, { paid: 2, joined: 5 });
    const [{ id }, [, paid, pending, failed, joined]] = [pool, members];
    await server.payments.setOutcome("pending", pending.email);
    await server.payments.setOutcome("failed", failed.email);
    for (const member of [pending, failed]) await payForItem(member, pool);

    const { items } = await organizer.listMembers({ id });
    expect(items.map(({ details }) => details.stage)).toEqual([
      "paid",
      "paid",
      "pending",
      "failed",
      "joined",
    ]);
    expect(items[1].details).toMatchObject({
      emailVerified: false,
      declaredTotal: 50_000,
      invite: { code: invite.code, createdByName: "Olga" },
    });
    expect((await paid.listMembers({ id, stage: "failed" })).items).toMatchObject([
      { userId: failed.id, details: null },
    ]);
    expect(await organizer.getPoolProgress(pool)).toMatchObject({
      counts: { invited: 0, joined: 1, pending: 1, failed: 1, paid: 2 },
      membersNeeded: 3,
      daysLeft: 30,
      remindable: 2,
    });

    expect(await organizer.remindUnpaid(pool)).toEqual({ reminded: 2 });
    await refused(organizer.remindUnpaid(pool), "reminded_recently");
    moveClockTo(server, (await organizer.getPoolProgress(pool)).nextReminderAt);
    await organizer.remindUnpaid(pool);
    const reminders = await Promise.all(
      [paid, pending, failed, joined].map((member) => newsOf(member, "payment_reminder")),
    );
    expect(reminders.map(({ length }) => length)).toEqual([0, 0, 2, 2]);
  });

  test("come in pages, and are found whatever the case or accents", async () => {
    const { pool, organizer, members, invite } = await formingPool(server, { joined: 51 });
    const renee = await server.signUp("Renée Öztürk");
    await renee.joinPool(invite);
    const list = (query) => organizer.listMembers({ id: pool.id, ...query });

    const first = await list();
    const second = await list({ cursor: first.nextCursor });
    expect([...first.items, ...second.items].map(({ userId }) => userId)).toEqual(
      [...members, renee].map(({ id }) => id),
    );
    expect((await list({ search: " RENEE  öz" })).items).toMatchObject([{ userId: renee.id }]);
    expect((await list({ search: "%" })).items).toEqual([]);
  });
});

describe("a roster", () => {
  async function verifiedOrganizer() {
    const organizer = await server.signUp("Olga", { verified: true });
    const { id } = await organizer.createPool(poolDetails());
    return { organizer, id };
  }

  test("is previewed, then mailed as links that work once", async () => {
    const { organizer, id } = await verifiedOrganizer();
    await organizer.inviteRoster({ id, emails: ["ben@band.example"] });
    const text = `Name;Mail\nOlga;${organizer.email}\nAna;Ana@Band.example\nBen;ben@band.example\nCem`;
    const preview = await organizer.previewRosterFile({ id, file: Buffer.from(text) });
    expect(await organizer.previewRoster({ id, text })).toEqual(preview);
    expect(preview).toMatchObject({
      toInvite: ["ana@band.example"],
      alreadyMembers: [organizer.email],
      alreadyInvited: ["ben@band.example"],
      skippedRows: [{ row: 5, text: "Cem" }],
    });

    const emails = ["ana@band.example", "ANA@band.example", "ben@band.example", organizer.email];
    expect(await organizer.inviteRoster({ id, emails })).toEqual({ invited: 1 });
    await server.finishJobs();
    const mails = server.smtp.mailTo("ana@band.example");
    expect(mails).toMatchObject([{ subject: "Olga invites you to Brass band" }]);

    const code = readInviteCode(mails[0].text);
    await (await server.signUp("Ana")).joinPool({ code });
    await refused((await server.signUp("Stranger")).joinPool({ code }), "invite_used_up");
    expect((await organizer.listInvitees({ id })).items).toMatchObject([
      { email: "ben@band.example" },
    ]);
  });

  test("reminds an outsider once, and keeps their address no longer than it is of use", async () => {
    const { organizer, id } = await verifiedOrganizer();
    const [joiner, leaver] = [await server.signUp("Joiner"), await server.signUp("Leaver")];
    await organizer.inviteRoster({ id, emails: ["dara@band.example", joiner.email, leaver.email] });
    await joiner.joinPool(await organizer.createInvite({ id }));
    await leaver.deleteMe({ password: leaver.password });
    expect((await organizer.getPoolProgress({ id })).counts.invited).toBe(1);

    expect(await organizer.remindUnpaid({ id })).toEqual({ reminded: 2 });
    await server.advanceClock(24);
    expect(await organizer.remindUnpaid({ id })).toEqual({ reminded: 1 });
    await organizer.cancelPool({ id });
    await server.finishJobs();
    expect(server.smtp.mailTo("dara@band.example")).toHaveLength(2);
    expect(await server.db.rows("SELECT FROM invites WHERE email = 'dara@band.example'")).toEqual(
      [],
    );
  });

  test("needs a verified sender, who has a daily limit across all their pools", async () => {
    const unverified = await formingPool(server);
    const emails = Array.from({ length: 1_000 }, (_, n) => `member${n}@band.example`);
    await refused(
      unverified.organizer.inviteRoster({ id: unverified.pool.id, emails }),
      "roster_needs_verified_email",
    );

    const organizer = await server.signUp("Olga", { verified: true });
    const inviteToNewPool = async () =>
      organizer.inviteRoster({ id: (await organizer.createPool(poolDetails())).id, emails });
    await inviteToNewPool();
    await inviteToNewPool();
    await refused(inviteToNewPool(), "roster_daily_limit");
    server.clock.advance(24);
    expect(await inviteToNewPool()).toEqual({ invited: 1_000 });
  });
});
