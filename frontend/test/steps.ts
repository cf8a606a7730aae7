import { fireEventAsync, screen } from "@testing-library/react-native";

// A form answers an event a moment later, so each step waits for that too.

export const press = async (name) =>
  fireEventAsync.press(await screen.findByRole("button", { name, disabled: false }));

export const type = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);
