import { screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";
import { NativeModules, Share } from "react-native";
import { renderSignedIn } from "../../../test/render";
import { refusal, replyWith } from "../../../test/replies";
import { press } from "../../../test/steps";

const mockFiles = new Map();

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: class {
    constructor(...path) {
      this.uri = path.join("/");
    }
    create() {}
    write = (bytes) => mockFiles.set(this.uri, [...bytes]);
  },
}));

const DEADLINE = "2027-03-31T10:00:00.000Z";

const POOL = {
  id: "band",
  name: "Brass band",
  currency: "EUR",
  status: "forming",
  minMembers: 5,
  targetMembers: null,
  paidMembers: 1,
  formingDeadline: DEADLINE,
  terms: { covered: "Instruments", excluded: "Wear", evidence: "Photos" },
  membership: { userId: "me", role: "organizer" },
  can: { invite: true, manageMembers: true, edit: true },
};

const INVITE = {
  id: "first",
  code: "K7MPX4RA",
  url: "https://pools.example.org/app/join/K7MPX4RA",
  poolId: "band",
  createdBy: "me",
  expiresAt: DEADLINE,
  uses: 10,
  usesLeft: 10,
  state: "open",
};

const pageOf = (...items) => ({ items, nextCursor: null });

async function open(path, replies) {
  const requests = replyWith({
    "GET /me": { id: "me", displayName: "Olga", email: "olga@example.org", emailVerified: true },
    "GET /pools/band": POOL,
    ...replies,
  });
  await renderSignedIn(`pools/band/${path}`);
  return (route) => requests.filter((request) => request.route === route);
}

beforeEach(() => jest.clearAllMocks());

test("an invite is made on arrival, and its link and card go to the share sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  NativeModules.RNSVGSvgViewModule.toDataURL.mockImplementation((_view, _size, drawn) =>
    drawn("iVBORw=="),
  );
  const sentTo = await open("invite", {
    "GET /pools/band/invites": pageOf(),
    "POST /pools/band/invites": INVITE,
  });

  await press("Share link");
  expect(share).toHaveBeenCalledWith({
    title: "Brass band",
    message: expect.stringContaining(INVITE.url),
  });

  await press("Share picture");
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  expect(mimeType).toBe("image/png");
  expect(mockFiles.get(uri)).toEqual([0x89, 0x50, 0x4e, 0x47]);
  expect(setStringAsync).not.toHaveBeenCalled();
  expect(sentTo("POST /pools/band/invites")).toHaveLength(1);
});

test("the invite is copied when no share sheet opens", async () => {
  jest.spyOn(Share, "share").mockRejectedValue(new Error("No activity found"));
  const sentTo = await open("invite", { "GET /pools/band/invites": pageOf(INVITE) });

  await press("Share link");

  expect(await screen.findByText(/^Invite copied/)).toBeOnTheScreen();
  expect(setStringAsync).toHaveBeenCalledWith(expect.stringContaining("K7MP-X4RA"));
  expect(sentTo("POST /pools/band/invites")).toEqual([]);
});

test("a picked file is uploaded by its address, and mailed up to the daily limit", async () => {
  const append = jest.spyOn(FormData.prototype, "append");
  const pick = (name, size) =>
    getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: `file:///${name}`, name, size }] });
  const previews = [
    refusal(400, "roster_not_text", "This is not a CSV file."),
    {
      toInvite: ["ana@example.org", "ben@example.org"],
      alreadyMembers: [],
      alreadyInvited: [],
      skippedRows: [],
      skippedRowCount: 0,
      invitesLeftToday: 1,
    },
  ];
  const sentTo = await open("roster", {
    "POST /pools/band/roster/file-preview": () => previews.shift(),
    "POST /pools/band/roster": { invited: 1 },
  });

  pick("concert.mp4", 2 ** 20 + 1);
  await press("Choose a CSV file");
  expect(await screen.findByText("The file is larger than 1 MB.")).toBeOnTheScreen();

  pick("band.xlsx", 9_000);
  await press("Choose a CSV file");
  expect(await screen.findByText("This is not a CSV file.")).toBeOnTheScreen();

  pick("band.csv", 900);
  await press("Choose a CSV file");
  expect(await screen.findByText("Over today’s limit (1)")).toBeOnTheScreen();
  expect(append).toHaveBeenLastCalledWith(
    "file",
    expect.objectContaining({ uri: "file:///band.csv" }),
  );

  await press("Send 1 invite");
  expect(await screen.findByText("1 invite is on its way")).toBeOnTheScreen();
  expect(sentTo("POST /pools/band/roster")[0].body).toEqual({ emails: ["ana@example.org"] });
});

test("a member sees names and roles, and none of the organizer's tools", async () => {
  const sentTo = await open("members", {
    "GET /pools/band": { ...POOL, membership: { userId: "me", role: "member" }, can: {} },
    "GET /pools/band/members": pageOf(
      { userId: "kim", displayName: "Kim", role: "organizer", details: null },
      { userId: "me", displayName: "Olga", role: "member", details: null },
    ),
  });

  expect(await screen.findByText("Olga (you)")).toBeOnTheScreen();
  expect(screen.getByText("Organizer")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Invite" })).toBeNull();
  expect(sentTo("GET /pools/band/progress")).toEqual([]);
});

test("the settings say why an act cannot be taken, and fixed terms can only be read", async () => {
  await open("settings", {
    "GET /pools/band": {
      ...POOL,
      status: "active",
      asOf: DEADLINE,
      endAt: "2028-03-31T10:00:00.000Z",
      can: { edit: true },
    },
    "GET /pools/band/consequences": {
      endEarly: { obstacle: "claim_filed" },
      handOver: { obstacle: "claim_undecided" },
    },
  });

  expect(await screen.findByText(/^A claim has been filed/)).toBeOnTheScreen();
  expect(screen.getByText("You can renew from 1 March 2028.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /End early|Hand over|Renew|Leave/ })).toBeNull();

  await press(/Cover terms/);
  expect(await screen.findByText("Wear")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
});
