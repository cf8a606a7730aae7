import { useState } from "react";
import { useDebounce } from "use-debounce";

const PAUSE_MS = 250;

/** The text of a search box, and what to ask the server for once the typing pauses. */
export function useSearch() {
  const [typed, setTyped] = useState("");
  const [search] = useDebounce(typed.trim(), PAUSE_MS);
  return { typed, setTyped, search };
}
