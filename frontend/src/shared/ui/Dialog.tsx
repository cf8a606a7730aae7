import { Heading } from "./Heading";
import { Overlay, type OverlayProps } from "./Overlay";

export function Dialog({ title, onClose, children }: OverlayProps) {
  return (
    <Overlay title={title} onClose={onClose}>
      <Heading>{title}</Heading>
      {children}
    </Overlay>
  );
}
