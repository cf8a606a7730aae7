/** Rates are held as whole parts per million, so that arithmetic on them is exact. */
export const PPM = 1_000_000;

export const LOADING_PPM = 300_000;

export const toPpm = (rate: number) => Math.round(rate * PPM);
export const fromPpm = (ppm: number) => ppm / PPM;
