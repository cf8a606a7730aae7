import { space } from "../theme/metrics";
import { Heading } from "./Heading";
import { Overlay, type OverlayProps } from "./Overlay";
import { Panel } from "./Panel";
import { Scroller } from "./Scroller";
import { Stack } from "./Stack";

export function Dialog({ title, onClose, children }: OverlayProps) {
  return (
    <Overlay title={title} onClose={onClose}>
      <Scroller bounces={false}>
        <Panel onPressOutside={onClose}>
          <Stack gap={space.lg} style={{ padding: space.page }}>
            <Heading>{title}</Heading>
            {children}
          </Stack>
        </Panel>
      </Scroller>
    </Overlay>
  );
}
