import { createContext, use, useEffect, type RefObject } from "react";
import type { HostInstance, View } from "react-native";

interface Submission {
  submit: () => void;
  available: boolean;
  busy: boolean;
  /** Why the last attempt failed, unless a field says so already. */
  failure: string | undefined;
  /** The names of the fields on screen, which are the only ones that can show a message. */
  shownFields: Set<string>;
  setHold: (reason: string | undefined) => void;
  buttonRef: RefObject<View | null>;
  onFieldFocus: (field: HostInstance) => void;
}

export const SubmissionContext = createContext<Submission | null>(null);

export function useSubmission() {
  const submission = use(SubmissionContext);
  if (!submission) throw new Error("Fields and submit buttons need a Form above them");
  return submission;
}

export function useShownField(name: string) {
  const { shownFields } = useSubmission();
  useEffect(() => {
    shownFields.add(name);
    return () => void shownFields.delete(name);
  }, [shownFields, name]);
}

/** Keeps the form from being sent for as long as there is a reason. */
export function useHold(reason: string | undefined) {
  const { setHold } = useSubmission();
  useEffect(() => {
    setHold(reason);
    return () => setHold(undefined);
  }, [setHold, reason]);
}
