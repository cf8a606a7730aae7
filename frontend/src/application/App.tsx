import { I18nextProvider } from "react-i18next";
import { Provider } from "react-redux";
import { KEY_PREFIX, persistStore } from "redux-persist";
import { PersistGate } from "redux-persist/integration/react";
import { baseApi } from "../shared/api/baseApi";
import { selectUserId, session } from "../shared/api/session";
import { watchConnection } from "../shared/api/watchConnection";
import { i18n } from "../shared/i18n/i18n";
import { reloadWhenAnotherTabStores } from "../shared/platform/page";
import { Appearance } from "./Appearance";
import { CrashBoundary } from "./CrashBoundary";
import { RootNavigator } from "./navigation/RootNavigator";
import { createStore } from "./store";
import { UpdateOffer } from "./UpdateOffer";

const store = createStore();
const persistor = persistStore(store, null, () => {
  // A tab can save one more reply between another tab's sign-out and its own reload.
  if (!selectUserId(store.getState())) store.dispatch(baseApi.util.resetApiState());
});
watchConnection(store);
// Tabs share one cookie, so each follows when another signs in or out.
reloadWhenAnotherTabStores(KEY_PREFIX + session.name);

export function App() {
  return (
    <Provider store={store}>
      <PersistGate persistor={persistor}>
        <I18nextProvider i18n={i18n}>
          <Appearance>
            <CrashBoundary>
              <RootNavigator />
            </CrashBoundary>
            <UpdateOffer />
          </Appearance>
        </I18nextProvider>
      </PersistGate>
    </Provider>
  );
}
