import type { ComponentProps, PropsWithChildren } from "react";
import { PaperProvider } from "react-native-paper";
import { KeyboardProvider } from "../platform/keyboard";
import type { Scheme } from "../theme/palettes";
import { themes } from "../theme/theme";
import { FeedbackProvider } from "./FeedbackProvider";
import { Icon } from "./Icon";
import type { IconName } from "./icons";

/** The names by which the calendar asks Paper for icons. */
const MATERIAL_ICONS: Partial<Record<string, IconName>> = {
  "chevron-left": "previous",
  "chevron-right": "forward",
  "menu-down": "expand",
  "menu-up": "collapse",
};

const settings: ComponentProps<typeof PaperProvider>["settings"] = {
  icon: ({ name, size, color }) => (
    <Icon name={MATERIAL_ICONS[String(name)] ?? "help"} size={size} color={color} />
  ),
};

export function UiProvider({ scheme, children }: PropsWithChildren<{ scheme: Scheme }>) {
  return (
    <PaperProvider theme={themes[scheme]} settings={settings}>
      <KeyboardProvider>
        <FeedbackProvider>{children}</FeedbackProvider>
      </KeyboardProvider>
    </PaperProvider>
  );
}
