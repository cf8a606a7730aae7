import { createContext, use } from "react";

interface Submission {
  submit: () => void;
  available: boolean;
  busy: boolean;
  /** Whether leaving now would lose something that was entered. */
  unsent: boolean;
  /** Why the last attempt failed, unless a field says so already. */
  failure: string | undefined;
}

export const SubmissionContext = createContext<Submission | null>(null);

export function useSubmission() {
  const submission = use(SubmissionContext);
  if (!submission) throw new Error("Fields and submit buttons need a Form above them");
  return submission;
}

/** The names of the fields on screen, which are the only ones that can show a message. */
export const ShownFieldsContext = createContext(new Set<string>());
