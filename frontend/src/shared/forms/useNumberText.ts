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
  const [typed, setTyped] = useState<{ text: string; value: number | null }>();
  const written = typeof value === "number" && Number.isFinite(value) ? write(value) : "";
  return {
    text: typed && Object.is(typed.value, value) ? typed.text : written,
    setText: (text: string) => {
      const next = text.trim() === "" ? null : read(text);
      setTyped({ text, value: next });
      onChange(next);
    },
  };
}
