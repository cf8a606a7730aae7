import { randomUUID } from "node:crypto";
import { api, photoIdOf } from "@rainpot/contract";
import { issueCode } from "../../../backend/src/features/accounts/mailedCodes";
import { vote } from "../../support/claims";
import { photoOf } from "../../support/photos";
import { poolDetails } from "../../support/pools";

const reason = "I went through the photos and the account.";
const idOf = async (record) => ({ id: (await record).id });
const none = () => ({});

const ENDS_A_SIGN_IN = ["deleteMe", "signOutEverywhere"];

/** Someone who may call the route. */
export function callerOf({ server, people }, route) {
  if (ENDS_A_SIGN_IN.includes(route)) return server.signUp();
  return { ...people, public: server.anonymous, user: people.owner }[api[route].access];
}

function accountInputs({ server, people: { owner } }) {
  const { email, password } = owner;
  const aRefreshToken = async () => ({ refreshToken: (await server.signUp()).refreshToken });
  return {
    getHealth: none,
    getServerInfo: none,
    getOpenApiDocument: none,
    signUp: () => ({ email: `${randomUUID()}@example.org`, password }),
    signIn: () => ({ email, password }),
    refreshSession: aRefreshToken,
    signOut: aRefreshToken,
    requestPasswordReset: () => ({ email }),
    async resetPassword() {
      const { id, email } = await server.signUp();
      return { email, password, code: await issueCode(server.context, id, "reset_password") };
    },
    getMe: none,
    updateMe: () => ({ optionalMail: false }),
    requestEmailVerification: none,
    verifyEmail: async ({ id }) => ({ code: await issueCode(server.context, id, "verify_email") }),
    changePassword: () => ({ currentPassword: password, newPassword: password }),
    signOutEverywhere: none,
    listDeletionBlockers: none,
    deleteMe: () => ({ password }),
    listActivity: none,
    markActivityRead: async (caller) => ({ upTo: (await caller.listActivity()).items[0].id }),
    getAttention: none,
  };
}

function poolInputs({ forming, claim, members, formingPool, activePool, people }) {
  const { organizer, member } = people;
  const active = () => ({ id: claim.poolId });
  const cancelled = async () => idOf(organizer.cancelPool(await idOf(formingPool())));
  return {
    getQuote: () => poolDetails(),
    listPools: none,
    createPool: () =>
      poolDetails({ terms: { covered: "Loss", excluded: "Wear", evidence: "Any" } }),
    getPool: active,
    updatePool: () => ({ id: forming.id, description: "We rehearse on Tuesdays." }),
    getPoolSummary: active,
    getOutlook: active,
    getPoolConsequences: active,
    startPool: () => idOf(formingPool({ payers: members, targetMembers: 10 })),
    cancelPool: () => idOf(formingPool()),
    endPoolEarly: () => idOf(activePool()),
    handOverPool: async () => ({
      ...(await idOf(formingPool({ payers: [member] }))),
      userId: member.id,
    }),
    previewRenewal: cancelled,
    renewPool: cancelled,
    listPosts: active,
    createPost: () => ({ ...active(), body: "Who has my mute?" }),
    deletePost: () => idOf(people.owner.createPost({ ...active(), body: "Found it." })),
  };
}

function memberInputs({ server, forming, formingPool, people: { organizer, member } }) {
  const { id } = forming;
  async function anInvitation() {
    const host = await server.signUp();
    return { code: (await host.createInvite(await idOf(host.createPool(poolDetails())))).code };
  }
  return {
    createInvite: () => ({ id }),
    listInvites: () => ({ id }),
    revokeInvite: async () => ({ id, inviteId: (await organizer.createInvite({ id })).id }),
    getInvitation: anInvitation,
    previewInvite: () => ({ code: forming.code }),
    joinPool: anInvitation,
    previewRoster: () => ({ id, text: "Kim <kim@example.org>" }),
    previewRosterFile: () => ({ id, file: Buffer.from('Name;Mail\r\n"Kim";kim@example.org\r\n') }),
    inviteRoster: () => ({ id, emails: [`${randomUUID()}@example.org`] }),
    listInvitees: () => ({ id }),
    listMembers: () => ({ id }),
    getPoolProgress: () => ({ id }),
    remindUnpaid: () => idOf(formingPool()),
    removeMember: async () => ({ ...(await idOf(formingPool())), userId: member.id }),
    leavePool: () => idOf(formingPool()),
  };
}

function moneyInputs({ forming, item, claim, photosOf, newItem, formingPool }) {
  const active = () => ({ id: claim.poolId });
  return {
    uploadPhoto: async () => ({ file: await photoOf("a trumpet") }),
    getPhoto: () => ({
      id: photoIdOf(item.photoUrls[0]),
      ...Object.fromEntries(new URL(item.photoUrls[0]).searchParams),
    }),
    listItems: active,
    quoteItem: active,
    async addItem(caller) {
      return { ...active(), name: "Horn", declaredValue: 100, photoUrls: await photosOf(caller) };
    },
    getItem: () => idOf(item),
    updateItem: () => ({ id: item.id, name: "Cornet" }),
    deleteItem: (owner) => idOf(newItem(owner, forming)),
    getMandate: none,
    createMandate: none,
    getCheckout: active,
    pay: async (caller) => ({ id: (await newItem(caller, await formingPool())).poolId }),
    checkPayments: none,
    listTransfers: none,
    async retryTransfer(owner) {
      await owner.leavePool(await idOf(formingPool({ payers: [owner] })));
      return idOf((await owner.listTransfers()).items[0]);
    },
    getBooks: active,
    listLedger: active,
    downloadLedgerCsv: active,
    downloadStatementPdf: active,
    listStatement: none,
    getStatementTotals: none,
  };
}

function claimInputs({ claim, jury, photosOf, coveredItem, openClaim }) {
  const onNewClaim = (fields, prepare) => async () => {
    const { id } = await openClaim();
    await prepare?.(id);
    return { id, ...fields };
  };
  return {
    listClaims: () => ({ id: claim.poolId }),
    getClaimOptions: () => ({ id: claim.poolId }),
    async fileClaim(caller) {
      const { id: itemId, poolId, coveredFrom } = await caller.getItem(await coveredItem(caller));
      return {
        id: poolId,
        itemId,
        incidentDate: coveredFrom.slice(0, "YYYY-MM-DD".length),
        type: "theft",
        description: "It was gone when the bus arrived.",
        amountRequested: 100,
        photoUrls: await photosOf(caller),
      };
    },
    getClaim: () => idOf(claim),
    withdrawClaim: onNewClaim({ reason }),
    appealClaim: onNewClaim({ reason }, (id) => vote({ id }, jury.slice(1), "deny")),
    addCaseStatement: onNewClaim({ body: "The receipt has turned up." }),
    listJuryDuties: none,
    castVote: onNewClaim({ decision: "approve", reason }),
    askQuestion: onNewClaim({ body: "Was the case locked?" }),
    standAside: onNewClaim({ reason }),
    decideClaim: onNewClaim({ decision: "approve", reason }, (id) =>
      jury[0].standAside({ id, reason }),
    ),
  };
}

/** For each route, a function that sets the stage for a caller and gives them input that works. */
export const soundInputs = (club) => ({
  ...accountInputs(club),
  ...poolInputs(club),
  ...memberInputs(club),
  ...moneyInputs(club),
  ...claimInputs(club),
});
