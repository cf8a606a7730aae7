import iso4217 from "currency-codes";

// ISO 4217 also lists metals, units of account and test codes, in which nobody pays a premium.
const NOT_TENDER = /^(X(?!AF|CD|OF|PF)|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)/;

const digitsByCode = new Map(
  iso4217.data
    .filter(({ code }) => !NOT_TENDER.test(code))
    .map(({ code, digits }) => [code, digits]),
);

export const CURRENCIES = [...digitsByCode.keys()];

export const isCurrency = (code: string) => digitsByCode.has(code);

/** The number of decimals: 2 for EUR, 0 for JPY, 3 for KWD. */
export function minorDigits(currency: string) {
  const digits = digitsByCode.get(currency);
  if (digits === undefined) throw new RangeError(`${currency} is not a currency`);
  return digits;
}

export const minorUnitsPerWhole = (currency: string) => 10 ** minorDigits(currency);
