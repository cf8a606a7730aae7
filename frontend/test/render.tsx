import { act, cleanup, configure, render } from "@testing-library/react-native";
import { Provider } from "react-redux";
import { Appearance } from "../src/application/Appearance";
import { createStore } from "../src/application/store";
import { baseApi } from "../src/shared/api/baseApi";
import { signedIn } from "../src/shared/api/session";
import { keepTokens } from "../src/shared/api/tokens";
import { addSignedInText } from "../src/shared/i18n/signedInText";
import { navigationTheme } from "../src/shared/theme/navigationTheme";

addSignedInText();
configure({ asyncUtilTimeout: 15_000 });

const stores = [];

// The cache keeps an unused reply for a minute, and that timer would hold Jest open.
afterEach(() => {
  cleanup();
  for (const store of stores.splice(0)) store.dispatch(baseApi.util.resetApiState());
});

function renderWith(store, element) {
  stores.push(store);
  const wrapper = ({ children }) => (
    <Provider store={store}>
      <Appearance>{children}</Appearance>
    </Provider>
  );
  return { store, ...render(element, { wrapper }) };
}

export const renderSignedOut = (element) => renderWith(createStore(), element);

/** Renders with the store, text and theme of a signed-in person whose id is "me". */
export function renderPart(element, destination = "pools") {
  const store = createStore();
  void keepTokens({ accessToken: "access", refreshToken: "refresh" });
  store.dispatch(signedIn({ userId: "me", destination }));
  return renderWith(store, element);
}

/** Renders the whole signed-in app at a path. It is loaded only by the tests that need all of it. */
export async function renderSignedIn(path) {
  const SignedInNavigator = require("../src/application/navigation/SignedInNavigator").default;
  const rendered = renderPart(<SignedInNavigator theme={navigationTheme("light")} />, path);
  await act(async () => {});
  return rendered;
}
