import AsyncStorage from "@react-native-async-storage/async-storage";
import { combineSlices, configureStore, isAnyOf, type Middleware } from "@reduxjs/toolkit";
import { persistReducer } from "redux-persist";
import { preferences } from "../features/preferences/preferences";
import { baseApi } from "../shared/api/baseApi";
import { connection } from "../shared/api/connection";
import { interceptRequests } from "../shared/api/interceptors";
import { offlineCopy } from "../shared/api/offlineCopy";
import { savedReplies } from "../shared/api/savedReplies";
import { restarted, session, signedOut } from "../shared/api/session";

const onDevice = (key: string, whitelist?: string[]) => ({
  key,
  storage: AsyncStorage,
  whitelist,
  timeout: 0,
});

const reducer = combineSlices(baseApi, connection, {
  session: persistReducer(
    onDevice(session.name, ["userId", "chosenServerUrl", "signOutUnsent"]),
    session.reducer,
  ),
  preferences: persistReducer(onDevice(preferences.name), preferences.reducer),
  savedReplies: persistReducer(onDevice(savedReplies.name), savedReplies.reducer),
});

const startsAfresh = isAnyOf(signedOut, restarted);

const cacheReset: Middleware = (store) => (next) => (action) => {
  const result = next(action);
  if (startsAfresh(action)) store.dispatch(baseApi.util.resetApiState());
  return result;
};

export function createStore() {
  const store = configureStore({
    reducer,
    // redux-persist's actions carry functions, and an upload's carry a FormData.
    middleware: (defaults) =>
      defaults({ serializableCheck: false, immutableCheck: false }).concat(
        cacheReset,
        offlineCopy,
        baseApi.middleware,
      ),
    // By default a reply is drawn inside an animation frame, which holds up a scroll in progress.
    enhancers: (defaults) => defaults({ autoBatch: { type: "timer", timeout: 0 } }),
  });
  interceptRequests(store);
  return store;
}
