import { act, render } from "@testing-library/react-native";
import { Provider } from "react-redux";
import { Appearance } from "../src/application/Appearance";
import { createStore } from "../src/application/store";
import { signedIn } from "../src/shared/api/session";
import { keepTokens } from "../src/shared/api/tokens";
import { addSignedInText } from "../src/shared/i18n/signedInText";
import { navigationTheme } from "../src/shared/theme/navigationTheme";

addSignedInText();

function renderWith(store, element) {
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
