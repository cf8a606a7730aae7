import NetInfo from "@react-native-community/netinfo";
import { systemEndpoints } from "@rainpot/contract/system";
import type { Store } from "@reduxjs/toolkit";
import { setupListeners } from "@reduxjs/toolkit/query/react";
import { AppState } from "react-native";
import { connection, connectionLost, connectionRestored } from "./connection";
import { request } from "./request";

const RETRY_MS = 3000;

const { selectOnline } = connection.selectors;

async function serverAnswers() {
  const { isConnected } = await NetInfo.refresh();
  if (isConnected === false) return false;
  return request(systemEndpoints.getHealth, {}).then(
    () => true,
    () => false,
  );
}

/**
 * Goes offline with the device, and online again once our own server answers. What is on screen is
 * read again then, and whenever the app returns to the foreground.
 */
export function watchConnection(store: Store<Parameters<typeof selectOnline>[0]>) {
  // Left to itself, NetInfo would poll a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return setupListeners(store.dispatch, (dispatch, { onOnline, onFocus, onFocusLost }) => {
    const isOnline = () => selectOnline(store.getState());

    async function reconnect() {
      if (isOnline() || !(await serverAnswers())) return;
      dispatch(connectionRestored());
      dispatch(onOnline());
    }

    const retries = setInterval(() => void reconnect(), RETRY_MS);
    const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) dispatch(connectionLost());
      else void reconnect();
    });
    const foreground = AppState.addEventListener("change", (state) => {
      dispatch(state === "active" ? onFocus() : onFocusLost());
    });

    return () => {
      clearInterval(retries);
      stopNetInfo();
      foreground.remove();
    };
  });
}
