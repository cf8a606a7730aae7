import { useState } from "react";
import { useSettled } from "../../shared/forms/useSettled";

/** The text of a search box, and what to ask the server for once the typing pauses. */
export function useSearch() {
  const [typed, setTyped] = useState("");
  return { typed, setTyped, search: useSettled(typed.trim()) };
}
