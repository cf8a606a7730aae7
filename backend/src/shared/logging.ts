import { destination, pino, stdTimeFunctions, type LevelWithSilent } from "pino";

const ADDRESS = /[^\s<>"'(/]{1,64}@[^\s<>"')]+/g;

/** Mail servers and payment providers quote people's addresses in their errors. */
export const withoutAddresses = (text: string) => text.replace(ADDRESS, "[address]");

// Errors also carry rows, request bodies and recipients, so only these parts are kept.
function describeError(error: unknown) {
  if (!(error instanceof Error)) return { message: withoutAddresses(String(error)) };
  return {
    code: "code" in error ? error.code : undefined,
    message: withoutAddresses(error.message),
    stack: withoutAddresses(error.stack ?? ""),
  };
}

// One write for many lines. What is held back is written when the process exits.
const output = destination({ sync: false, minLength: 4096, periodicFlush: 100 });

export const createLog = (level: LevelWithSilent) =>
  pino(
    {
      level,
      timestamp: stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: describeError },
    },
    output,
  );
