import { useRef, useState } from "react";
import { toApiError, type ApiError } from "../api/apiError";

/** Runs what a press starts, one at a time, and keeps the last failure. */
export function useTask() {
  // State would come too late for two presses within one frame.
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<ApiError>();

  async function run(task: () => unknown) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setFailure(undefined);
    try {
      await task();
    } catch (error) {
      setFailure(toApiError(error));
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { busy, failure, start: (task: () => unknown) => void run(task) };
}
