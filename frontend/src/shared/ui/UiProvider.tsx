import type { ComponentProps, PropsWithChildren } from "react";
import { PaperProvider } from "react-native-paper";
import type { Scheme } from "../theme/palettes";
import { themes } from "../theme/theme";
import { FeedbackProvider } from "./FeedbackProvider";
import { Icon } from "./Icon";
import type { IconName } from "./icons";

/** The names by which Paper and its date picker ask for icons. */
const MATERIAL_ICONS: Partial<Record<string, IconName>> = {
  "calendar-blank": "calendar",
  check: "check",
  "chevron-down": "expand",
  "chevron-left": "previous",
  "chevron-right": "forward",
  "chevron-up": "collapse",
  close: "close",
  "menu-down": "expand",
  "menu-up": "collapse",
  "pencil-outline": "edit",
};

const settings: ComponentProps<typeof PaperProvider>["settings"] = {
  icon: ({ name, size, color }) => (
    <Icon name={MATERIAL_ICONS[String(name)] ?? "help"} size={size} color={color} />
  ),
};

export function UiProvider({ scheme, children }: PropsWithChildren<{ scheme: Scheme }>) {
  return (
    <PaperProvider theme={themes[scheme]} settings={settings}>
      <FeedbackProvider>{children}</FeedbackProvider>
    </PaperProvider>
  );
}
