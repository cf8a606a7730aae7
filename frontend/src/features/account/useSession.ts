import { accountEndpoints, type Session } from "@rainpot/contract/accounts";
import type { Dispatch } from "@reduxjs/toolkit";
import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { baseApi } from "../../shared/api/baseApi";
import { useOnline } from "../../shared/api/connection";
import { request } from "../../shared/api/request";
import {
  selectSignOutUnsent,
  signedIn,
  signedOut,
  signOutPostponed,
  signOutSent,
  useUserId,
  type SignOutReason,
} from "../../shared/api/session";
import { keepTokens, revokeTokens } from "../../shared/api/tokens";
import { refreshTokenStore } from "../../shared/platform/refreshTokenStore";

interface Credentials {
  email: string;
  password: string;
}

const withTokenDelivery = <Input>(input: Input) => ({
  body: { ...input, useCookie: refreshTokenStore.usesCookie },
});

async function sendSignOut(dispatch: Dispatch) {
  await revokeTokens();
  dispatch(signOutSent());
}

/** The ways in. They bypass the store's cache, so that no password or token is ever kept there. */
export function useSignIn(destination = "pools") {
  const dispatch = useDispatch();
  const signOutUnsent = useSelector(selectSignOutUnsent);
  const previousUserId = useUserId();

  async function enter(startSession: () => Promise<Session>) {
    if (signOutUnsent) await sendSignOut(dispatch);
    const { user, ...tokens } = await startSession();
    await keepTokens(tokens);
    if (previousUserId) dispatch(baseApi.util.resetApiState());
    dispatch(signedIn({ userId: user.id, destination }));
  }

  return {
    signIn: (input: Credentials) =>
      enter(() => request(accountEndpoints.signIn, withTokenDelivery(input))),
    signUp: (input: Credentials & { displayName?: string }) =>
      enter(() => request(accountEndpoints.signUp, withTokenDelivery(input))),
    resetPassword: (input: Credentials & { code: string }) =>
      enter(() => request(accountEndpoints.resetPassword, withTokenDelivery(input))),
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
      // Someone handing over their device must be able to sign out without a connection.
      await revokeTokens().catch(() => dispatch(signOutPostponed()));
      dispatch(signedOut("asked"));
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

/** Tells the server of a sign-out that it missed, at start and whenever the connection returns. */
export function usePostponedSignOut() {
  const dispatch = useDispatch();
  const signOutUnsent = useSelector(selectSignOutUnsent);
  const online = useOnline();

  useEffect(() => {
    if (signOutUnsent && online) void Promise.allSettled([sendSignOut(dispatch)]);
  }, [dispatch, signOutUnsent, online]);
}
