const WHOLE_NUMBER = /^(\d+|[1-9]\d{0,2}([.,'’ ]\d{3})+)$/;

/** Reads `60`, `1,000` or `1.000`. Anything else is NaN. */
export function readWholeNumber(typed: string) {
  const text = typed.normalize("NFKC").trim();
  return WHOLE_NUMBER.test(text) ? Number(text.replace(/\D/g, "")) : NaN;
}
