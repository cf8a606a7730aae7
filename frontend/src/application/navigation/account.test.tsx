import { accountEndpoints } from "@rainpot/contract/accounts";
import { act, screen, waitFor } from "@testing-library/react-native";
import { getItemAsync } from "expo-secure-store";
import { Linking } from "react-native";
import { renderSignedIn, renderSignedOut } from "../../../test/render";
import { NO_REPLY, replyWith } from "../../../test/replies";
import { press, type } from "../../../test/steps";
import { connectionRestored } from "../../shared/api/connection";
import { request } from "../../shared/api/request";
import { serverChosen } from "../../shared/api/session";
import { navigationTheme } from "../../shared/theme/navigationTheme";
import { SignedOutNavigator } from "./SignedOutNavigator";

const KIM = { id: "me", displayName: "Kim", email: "kim@example.org", optionalMail: true };
const SERVER = {
  product: "rainpot",
  version: "1",
  appUrl: "",
  paymentsEnabled: true,
  legalPages: [],
};

function openApp(link = null) {
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(link);
  return renderSignedOut(<SignedOutNavigator theme={navigationTheme("light")} />);
}

test("an invite link leads through sign-up, and the refresh token goes to the secure store alone", async () => {
  const requests = replyWith({
    "GET /invites/ABCD2345/preview": {
      name: "Brass band",
      category: "instruments",
      currency: "EUR",
      coverCap: 100_000,
      periodMonths: 12,
      premiumAtCap: 7800,
    },
    "POST /auth/signup": { user: KIM, accessToken: "SECRET 1", refreshToken: "SECRET 2" },
  });
  const { store } = openApp("https://pools.example.org/app/join/ABCD2345");

  await press("Sign up to join");
  await type("E-mail", KIM.email);
  await type("Password", "SECRET password");
  await press("Sign up");

  await waitFor(() => expect(store.getState().session.destination).toBe("join/ABCD2345"));
  expect(requests.at(-1).body.useCookie).toBe(false);
  expect(await getItemAsync("refreshToken")).toBe("SECRET 2");
  expect(JSON.stringify(store.getState())).not.toContain("SECRET");
});

test("another server can be chosen while the usual one is unreachable", async () => {
  replyWith({
    "GET /server": ({ server }) => (server === "https://club.example.org" ? SERVER : NO_REPLY),
  });
  openApp();

  await press("Server: pools.example.org");
  await type("Address", "typo.example.org");
  await press("Use this server");
  expect(await screen.findByText("No Rainpot server answers at this address.")).toBeOnTheScreen();

  await type("Address", "Club.example.org/app/join/ABCD2345");
  await press("Use this server");
  expect(await screen.findByText("Server: club.example.org")).toBeOnTheScreen();
});

test("a reset link asks for the new password", async () => {
  replyWith({});
  openApp("https://pools.example.org/app/reset-password?email=kim%40example.org&code=12345678");
  expect(await screen.findByText(`Choose a new password for ${KIM.email}.`)).toBeOnTheScreen();
});

test.each([
  ["profile/password", /Your other phones and browsers are signed out/],
  ["profile/delete", "Your account can be deleted"],
  ["verify-email", /Enter the code that we mailed to kim@example.org/],
  ["how-it-works", /Members decide each claim/],
  ["no/such/screen", "The link may be incomplete or out of date."],
])("%s shows %s", async (path, text) => {
  replyWith({ "GET /me": KIM, "GET /me/deletion-blockers": { items: [], nextCursor: null } });
  await renderSignedIn(path);
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

describe("signing out without a connection", () => {
  async function signOutOffline() {
    replyWith({
      "GET /me": KIM,
      "GET /me/mandate": { mandateStatus: "active" },
      "POST /auth/logout": NO_REPLY,
    });
    const { store, rerender } = await renderSignedIn("profile");
    expect(await screen.findByText("Active")).toBeOnTheScreen();
    await press("Sign out");
    await waitFor(() => expect(store.getState().session.userId).toBeNull());
    rerender(<SignedOutNavigator theme={navigationTheme("light")} />);
    await screen.findByRole("button", { name: "Sign in" });
    return store;
  }

  test("keeps the token only to end the sign-in once the connection is back", async () => {
    const store = await signOutOffline();
    const requests = replyWith({ "POST /auth/logout": {} });
    await expect(request(accountEndpoints.getMe)).rejects.toThrow();
    expect(requests[0].headers.Authorization).toBeUndefined();

    await act(async () => store.dispatch(connectionRestored()));

    await waitFor(async () => expect(await getItemAsync("refreshToken")).toBeNull());
    expect(requests.slice(1)).toMatchObject([
      { route: "POST /auth/logout", body: { refreshToken: "refresh" } },
    ]);
  });

  test("does not hand the token to another server", async () => {
    const store = await signOutOffline();
    const requests = replyWith({ "GET /server": SERVER });

    await act(async () => store.dispatch(serverChosen("https://other.example.org")));
    await act(async () => store.dispatch(connectionRestored()));

    expect(requests.map(({ route }) => route)).toEqual(["GET /server"]);
  });
});
