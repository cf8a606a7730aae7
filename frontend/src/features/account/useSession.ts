import { accountEndpoints, type Session } from "@rainpot/contract/accounts";
import { useDispatch } from "react-redux";
import { request } from "../../shared/api/request";
import { signedIn, signedOut, type SignOutReason } from "../../shared/api/session";
import { keepTokens } from "../../shared/api/tokens";
import { refreshTokenStore } from "../../shared/platform/refreshTokenStore";

interface Credentials {
  email: string;
  password: string;
}

const withTokenDelivery = <Input>(input: Input) => ({
  body: { ...input, useCookie: refreshTokenStore.usesCookie },
});

/** The ways in. They bypass the store's cache, so that no password or token is ever kept there. */
export function useSignIn(destination = "pools") {
  const dispatch = useDispatch();

  async function enter({ user, ...tokens }: Session) {
    await keepTokens(tokens);
    dispatch(signedIn({ userId: user.id, destination }));
  }

  return {
    signIn: (input: Credentials) =>
      request(accountEndpoints.signIn, withTokenDelivery(input)).then(enter),
    signUp: (input: Credentials & { displayName?: string }) =>
      request(accountEndpoints.signUp, withTokenDelivery(input)).then(enter),
    resetPassword: (input: Credentials & { code: string }) =>
      request(accountEndpoints.resetPassword, withTokenDelivery(input)).then(enter),
  };
}

export function useSignOut() {
  const dispatch = useDispatch();

  async function leave(reason: SignOutReason) {
    dispatch(signedOut(reason));
    await keepTokens(null);
  }

  return {
    signOut: async () => {
      const refreshToken = await refreshTokenStore.read();
      // Someone handing over their device must be able to sign out without a connection.
      await Promise.allSettled([request(accountEndpoints.signOut, { body: { refreshToken } })]);
      await leave("asked");
    },
    signOutEverywhere: async () => {
      await request(accountEndpoints.signOutEverywhere, {});
      await leave("asked");
    },
    deleteAccount: async (body: { password: string }) => {
      await request(accountEndpoints.deleteMe, { body });
      await leave("deleted");
    },
  };
}
