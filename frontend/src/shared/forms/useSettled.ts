import { useDebounce } from "use-debounce";

const TYPING_PAUSE_MS = 250;

/** A field's value as it stood at the last pause in typing, which is when to ask the server. */
export const useSettled = <Value>(value: Value) =>
  useDebounce(value, TYPING_PAUSE_MS, { equalityFn: Object.is })[0];
