import { useState } from "react";

interface Options {
  value: unknown;
  onChange: (value: number | null) => void;
  /** Gives NaN for text that is no number, which every schema refuses. */
  read: (text: string) => number;
  write: (value: number) => string;
}

/** Keeps a number's text as it was typed, until the form sets another number. */
export function useNumberText({ value, onChange, read, write }: Options) {
  const written = () => ({ value, text: Number.isFinite(value) ? write(Number(value)) : "" });
  const [shown, setShown] = useState(written);
  if (!Object.is(shown.value, value)) setShown(written());
  return {
    text: shown.text,
    setText: (text: string) => {
      const next = text.trim() === "" ? null : read(text);
      setShown({ text, value: next });
      onChange(next);
    },
  };
}
