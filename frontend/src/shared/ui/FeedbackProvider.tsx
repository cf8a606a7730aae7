import { useEffect, useMemo, useState, type PropsWithChildren } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { toApiError } from "../api/apiError";
import { space } from "../theme/metrics";
import { Celebration } from "./Celebration";
import { ConfirmDialog, type Confirmation } from "./ConfirmDialog";
import { FeedbackContext, type Feedback } from "./feedback";
import { Toast } from "./Toast";

const SHOWN_FOR_MS = { toast: 5000, celebration: 1800 };

export function FeedbackProvider({ children }: PropsWithChildren) {
  const [message, setMessage] = useState<{ kind: keyof typeof SHOWN_FOR_MS; text: string }>();
  const [confirmation, setConfirmation] = useState<Confirmation>();

  const feedback = useMemo<Feedback>(
    () => ({
      toast: (text) => setMessage({ kind: "toast", text }),
      toastError: (error) => setMessage({ kind: "toast", text: toApiError(error).message }),
      celebrate: (text) => setMessage({ kind: "celebration", text }),
      confirm: setConfirmation,
    }),
    [],
  );

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(() => setMessage(undefined), SHOWN_FOR_MS[message.kind]);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <FeedbackContext value={feedback}>
      {children}
      <View role="status" style={styles.messages}>
        {message?.kind === "toast" && <Toast text={message.text} />}
        {message?.kind === "celebration" && <Celebration text={message.text} />}
      </View>
      {confirmation && (
        <ConfirmDialog {...confirmation} onClose={() => setConfirmation(undefined)} />
      )}
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({
  messages: {
    position: "absolute",
    inset: 0,
    padding: space.page,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
});
