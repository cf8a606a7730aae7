import { useEffect } from "react";
import { Platform } from "react-native";

/** Has the browser ask before its tab is closed or reloaded. */
export function useUnloadWarning(active: boolean) {
  useEffect(() => {
    if (!active || Platform.OS !== "web") return;
    const warn = (event: Event) => event.preventDefault();
    window.addEventListener("beforeunload", warn);
    return () => window.removeEventListener("beforeunload", warn);
  }, [active]);
}
