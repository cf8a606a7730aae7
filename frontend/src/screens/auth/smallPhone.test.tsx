import { act, fireEvent, screen } from "@testing-library/react-native";
import { Dimensions, ScrollView, View } from "react-native";
import { moveKeyboard } from "../../../test/keyboard";
import { renderSignedOut } from "../../../test/render";
import { replyWith } from "../../../test/replies";
import { barHeight } from "../../shared/theme/metrics";
import { SignUpScreen } from "./SignUpScreen";

const WINDOW = { width: 320, height: 568, scale: 2, fontScale: 1 };
const HEIGHT = 48;
// Jest lays nothing out, so each part is given a typical place.
const TOPS = { "Your name": 313, "E-mail": 417, Password: 501, button: 601 };

async function openSignUp() {
  replyWith({ "GET /server": { legalPages: [{ page: "privacy", url: "https://example.org" }] } });
  Dimensions.set({ window: WINDOW });
  View.prototype.measureInWindow.mockImplementation(function (report) {
    report(0, TOPS[this.props["aria-label"] ?? "button"], WINDOW.width, HEIGHT);
  });
  renderSignedOut(<SignUpScreen route={{}} />);
  await screen.findByText("Privacy");
}

function typeIn(label, keyboardHeight) {
  const field = screen.getByLabelText(label);
  fireEvent(field, "focus", { currentTarget: field.parent.instance });
  act(() => moveKeyboard(keyboardHeight));
  return inSight(label, keyboardHeight);
}

/** What is in sight once the field has been scrolled as far above the keyboard as the app asks. */
function inSight(label, keyboardHeight) {
  const { bottomOffset } = screen.UNSAFE_getByType(ScrollView).props;
  const bottom = TOPS[label] + HEIGHT + bottomOffset;
  const top = bottom - (WINDOW.height - keyboardHeight - barHeight.header);
  return Object.keys(TOPS).filter((part) => TOPS[part] >= top && TOPS[part] + HEIGHT <= bottom);
}

test("the focused field and its button stay above the keyboard, or else the field does", async () => {
  await openSignUp();

  expect(typeIn("Password", 253)).toEqual(expect.arrayContaining(["Password", "button"]));
  expect(typeIn("E-mail", 253)).toEqual(["E-mail", "Password", "button"]);
  expect(typeIn("E-mail", 320)).toContain("E-mail");
  expect(typeIn("Your name", 253)).toContain("Your name");
  // Otherwise the first tap on the button would only close the keyboard.
  expect(screen.UNSAFE_getByType(ScrollView).props.keyboardShouldPersistTaps).toBe("handled");
});

test("an error that appears during typing does not push the button under the keyboard", async () => {
  await openSignUp();
  typeIn("Password", 253);

  const moved = jest.replaceProperty(TOPS, "button", TOPS.button + 70);
  fireEvent(screen.getByLabelText("Password"), "layout");
  expect(inSight("Password", 253)).toEqual(["Password", "button"]);
  moved.restore();
});

test("the phone's password manager is told what each field holds", async () => {
  await openSignUp();

  expect(screen.getByLabelText("E-mail")).toHaveProp("autoComplete", "username");
  expect(screen.getByLabelText("Password")).toHaveProp("autoComplete", "new-password");
});
