import { Provider } from "react-redux";
import { persistStore } from "redux-persist";
import { PersistGate } from "redux-persist/integration/react";
import { watchConnection } from "../shared/api/watchConnection";
import { Appearance } from "./Appearance";
import { CrashBoundary } from "./CrashBoundary";
import { RootNavigator } from "./navigation/RootNavigator";
import { createStore } from "./store";
import { UpdateOffer } from "./UpdateOffer";

const store = createStore();
const persistor = persistStore(store);
watchConnection(store);

export function App() {
  return (
    <Provider store={store}>
      <PersistGate persistor={persistor}>
        <Appearance>
          <CrashBoundary>
            <RootNavigator />
          </CrashBoundary>
          <UpdateOffer />
        </Appearance>
      </PersistGate>
    </Provider>
  );
}
