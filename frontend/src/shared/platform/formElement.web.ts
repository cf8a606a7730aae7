import { useEffect, useEffectEvent, useRef } from "react";

/** Sends a form by its submit event, which password managers listen for and also set off. */
export function useFormElement(onSubmit: () => void) {
  const ref = useRef<HTMLFormElement>(null);
  const handle = useEffectEvent((event: Event) => {
    event.preventDefault();
    onSubmit();
  });

  useEffect(() => {
    if (!ref.current) return;
    ref.current.method = "post";
    ref.current.noValidate = true;
    ref.current.onsubmit = (event) => handle(event);
  }, []);

  return { ref, submit: () => ref.current?.requestSubmit() };
}
