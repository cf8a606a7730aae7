import { useOnline } from "../api/connection";
import { Button, type ButtonProps } from "./Button";
import { useFeedback } from "./feedback";
import { useTask } from "./useTask";

interface Props extends Omit<ButtonProps, "onPress" | "busy"> {
  onPress: () => unknown;
  worksOffline?: boolean;
}

/** A button for work that takes a moment and can fail. */
export function ActionButton({
  onPress,
  worksOffline = false,
  disabled = false,
  ...button
}: Props) {
  const available = useOnline() || worksOffline;
  const { toastError } = useFeedback();
  const { busy, start } = useTask();

  async function act() {
    try {
      await onPress();
    } catch (error) {
      toastError(error);
    }
  }

  return (
    <Button {...button} busy={busy} disabled={disabled || !available} onPress={() => start(act)} />
  );
}
