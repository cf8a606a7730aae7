import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { Platform } from "react-native";
import { useSelector } from "react-redux";
import { buildSettings } from "../config";

export type SignOutReason = "asked" | "expired" | "deleted";

interface SessionState {
  userId: string | null;
  /** The server that the user typed in, in place of the one that the app was built for. */
  chosenServerUrl: string | null;
  /** The path to open now that someone has signed in. */
  destination: string | null;
  /** Grows with each sign-in, since a reset link can start one on top of another. */
  signInCount: number;
  signOutReason: SignOutReason | null;
  /** The server has yet to hear of the last sign-out. */
  signOutUnsent: boolean;
}

const initialState: SessionState = {
  userId: null,
  chosenServerUrl: null,
  destination: null,
  signInCount: 0,
  signOutReason: null,
  signOutUnsent: false,
};

const defaultServerUrl = buildSettings.serverUrl || (Platform.OS === "web" ? location.origin : "");

const serverUrlOf = (state: SessionState) => state.chosenServerUrl ?? defaultServerUrl;

export const session = createSlice({
  name: "session",
  initialState,
  reducers: {
    signedIn: (state, { payload }: PayloadAction<{ userId: string; destination: string }>) => ({
      ...state,
      ...payload,
      signInCount: state.signInCount + 1,
      signOutReason: null,
    }),
    signedOut: (state, { payload }: PayloadAction<SignOutReason>) => ({
      ...state,
      userId: null,
      destination: null,
      signOutReason: payload,
    }),
    signOutPostponed: (state) => ({ ...state, signOutUnsent: true }),
    signOutSent: (state) => ({ ...state, signOutUnsent: false }),
    /** After a crash the app starts at home, and without the replies that may have caused it. */
    restarted: (state) => ({ ...state, destination: "pools" }),
    serverChosen: (state, { payload }: PayloadAction<string>) => ({
      ...state,
      chosenServerUrl: payload,
      // One server's token is not for another to see.
      signOutUnsent: state.signOutUnsent && payload === serverUrlOf(state),
    }),
  },
  selectors: {
    selectUserId: (state) => state.userId,
    selectServerUrl: serverUrlOf,
    selectSignInCount: (state) => state.signInCount,
    selectSignOutUnsent: (state) => state.signOutUnsent,
    selectDestination: (state) => state.destination,
    selectSignOutReason: (state) => state.signOutReason,
  },
});

export const { signedIn, signedOut, signOutPostponed, signOutSent, restarted, serverChosen } =
  session.actions;
export const {
  selectUserId,
  selectServerUrl,
  selectDestination,
  selectSignInCount,
  selectSignOutReason,
  selectSignOutUnsent,
} = session.selectors;

export const useUserId = () => useSelector(selectUserId);

/** Such as `https://pools.example.org`. Empty on a phone until a server is chosen. */
export const useServerUrl = () => useSelector(selectServerUrl);
