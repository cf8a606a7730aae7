import type { PropsWithChildren } from "react";
import { Modal } from "react-native";
import { useFocusReturn } from "../platform/focus";

export type OverlayProps = PropsWithChildren<{ title: string; onClose: () => void }>;

/**
 * Covers the whole app until Escape or Android's back button is pressed. React Native's Modal,
 * unlike Paper's, holds the keyboard focus.
 */
export function Overlay({ title, onClose, children }: OverlayProps) {
  useFocusReturn(true);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
