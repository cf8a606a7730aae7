import { createContext, use } from "react";
import type { Confirmation } from "./ConfirmDialog";

export interface Feedback {
  toast: (text: string) => void;
  toastError: (error: unknown) => void;
  /** Marks the end of something that mattered, such as paying or voting. */
  celebrate: (text: string) => void;
  /** The words stay as given. For a figure that can change meanwhile, draw a `ConfirmDialog`. */
  confirm: (confirmation: Confirmation) => void;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback() {
  const feedback = use(FeedbackContext);
  if (!feedback) throw new Error("useFeedback needs a UiProvider above it");
  return feedback;
}
