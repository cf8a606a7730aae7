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
  signOutReason: SignOutReason | null;
}

const initialState: SessionState = {
  userId: null,
  chosenServerUrl: null,
  destination: null,
  signOutReason: null,
};

const defaultServerUrl = buildSettings.serverUrl || (Platform.OS === "web" ? location.origin : "");

export const session = createSlice({
  name: "session",
  initialState,
  reducers: {
    signedIn: (state, { payload }: PayloadAction<{ userId: string; destination: string }>) => ({
      ...state,
      ...payload,
      signOutReason: null,
    }),
    signedOut: (state, { payload }: PayloadAction<SignOutReason>) => ({
      ...state,
      userId: null,
      destination: null,
      signOutReason: payload,
    }),
    /** After a crash the app starts at home, and without the replies that may have caused it. */
    restarted: (state) => ({ ...state, destination: "pools" }),
    serverChosen: (state, { payload }: PayloadAction<string>) => ({
      ...state,
      chosenServerUrl: payload,
    }),
  },
  selectors: {
    selectUserId: (state) => state.userId,
    selectServerUrl: (state) => state.chosenServerUrl ?? defaultServerUrl,
    selectDestination: (state) => state.destination,
    selectSignOutReason: (state) => state.signOutReason,
  },
});

export const { signedIn, signedOut, restarted, serverChosen } = session.actions;
export const { selectUserId, selectServerUrl, selectDestination, selectSignOutReason } =
  session.selectors;

export const useUserId = () => useSelector(selectUserId);

/** Such as `https://pools.example.org`. Empty on a phone until a server is chosen. */
export const useServerUrl = () => useSelector(selectServerUrl);
