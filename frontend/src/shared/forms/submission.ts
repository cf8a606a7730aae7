import { createContext, use, useEffect } from "react";

interface Submission {
  submit: () => void;
  available: boolean;
  busy: boolean;
  /** Whether leaving now would lose something that was entered. */
  unsent: boolean;
  /** Why the last attempt failed, unless a field says so already. */
  failure: string | undefined;
  /** The names of the fields on screen, which are the only ones that can show a message. */
  shownFields: Set<string>;
  /** Why the form cannot be sent yet. */
  holds: Set<string>;
}

export const SubmissionContext = createContext<Submission | null>(null);

export function useSubmission() {
  const submission = use(SubmissionContext);
  if (!submission) throw new Error("Fields and submit buttons need a Form above them");
  return submission;
}

function useEntry(set: Set<string>, entry: string | undefined) {
  useEffect(() => {
    if (entry === undefined) return;
    set.add(entry);
    return () => void set.delete(entry);
  }, [set, entry]);
}

export const useShownField = (name: string) => useEntry(useSubmission().shownFields, name);

/** Keeps the form from being sent for as long as there is a reason. */
export const useHold = (reason: string | undefined) => useEntry(useSubmission().holds, reason);
