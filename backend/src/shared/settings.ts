import { existsSync } from "node:fs";
import { resolve } from "node:path";
import { pickBy } from "es-toolkit";
import { z } from "zod";
import { SetupProblem } from "./setupProblem";

const webAddress = z
  .url({ protocol: /^https?$/, error: "must be an address such as https://rainpot.example.org" })
  .overwrite((url) => url.replace(/\/+$/, ""));

const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};

const secret = z.string().min(32, "must have at least 32 characters; try `openssl rand -hex 32`");
const path = z.string().overwrite((relative) => resolve(relative));
const existingFolder = path.refine(existsSync, "must be a folder that exists");
const LOG_LEVELS = ["debug", "info", "warn", "error", "silent"] as const;

export const portNumber = wholeNumber(0, 65_535);

export const databaseVariables = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must look like postgres://user:password@host:5432/database"),
});

const variables = databaseVariables.extend({
  APP_SECRET: secret,
  PUBLIC_URL: webAddress.regex(/^[^/]+\/\/[^/?#]+$/, "must have no path after the host"),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: "must look like smtps://user:password@mail.example.org",
  }),
  MAIL_FROM: z.string().includes("@", "must hold an e-mail address"),
  UPLOAD_DIR: path,
  PAYMENT_MODULE: path.optional(),
  APP_URL: webAddress.optional(),
  HOST: z.string().optional(),
  PORT: portNumber.default(4000),
  PROXY_HOPS: wholeNumber(0, 10).default(0),
  DATABASE_POOL_SIZE: wholeNumber(2, 1000).default(10),
  RATE_LIMIT_FACTOR: wholeNumber(1, 100_000).default(1),
  LEGAL_DIR: existingFolder.optional(),
  WELL_KNOWN_DIR: existingFolder.optional(),
  METRICS_TOKEN: secret.optional(),
  SENTRY_DSN: webAddress.optional(),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(", ")}`).default("info"),
});

export const paymentVariables = variables
  .pick({ PAYMENT_MODULE: true, PUBLIC_URL: true })
  .required();

export type Environment = Record<string, string | undefined>;

/** Reads variables, taking an empty one as unset, or names every problem at once. */
export function readVariables<Schema extends z.ZodType>(schema: Schema, environment: Environment) {
  const given = pickBy(environment, (value) => Boolean(value?.trim()));
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const problems: Record<string, string> = {};
  for (const issue of result.error.issues) {
    const name = String(issue.path[0]);
    problems[name] ??= `  ${name} ${name in given ? issue.message : "is not set"}`;
  }
  throw new SetupProblem(
    ["Some settings need attention (see .env.example):", ...Object.values(problems)].join("\n"),
  );
}

export function readSettings(environment: Environment) {
  const env = readVariables(variables, environment);
  return {
    databaseUrl: env.DATABASE_URL,
    databasePoolSize: env.DATABASE_POOL_SIZE,
    secret: env.APP_SECRET,
    /** Where people reach the API, with no slash at the end. */
    publicUrl: env.PUBLIC_URL,
    /** Where people reach the web app, with no slash at the end. */
    appUrl: env.APP_URL ?? `${env.PUBLIC_URL}/app`,
    host: env.HOST,
    port: env.PORT,
    proxyHops: env.PROXY_HOPS,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    uploadDir: env.UPLOAD_DIR,
    paymentModule: env.PAYMENT_MODULE,
    rateLimitFactor: env.RATE_LIMIT_FACTOR,
    legalDir: env.LEGAL_DIR,
    wellKnownDir: env.WELL_KNOWN_DIR,
    metricsToken: env.METRICS_TOKEN,
    sentryDsn: env.SENTRY_DSN,
    logLevel: env.LOG_LEVEL,
  };
}

export type Settings = ReturnType<typeof readSettings>;
