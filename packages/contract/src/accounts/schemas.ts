import { z } from "zod";
import {
  characterCount,
  emailAddress,
  id,
  LANGUAGES,
  line,
  normalized,
  problem,
  timestamp,
} from "../core";

export const ACCESS_TOKEN_MINUTES = 15;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 200;
export const MAX_DISPLAY_NAME_LENGTH = 60;
export const MAILED_CODE_DIGITS = 8;

const displayName = line(1, MAX_DISPLAY_NAME_LENGTH);
const language = z.enum(LANGUAGES);

// Keyboards encode the same accented letter in different ways.
const password = z
  .string()
  .min(1)
  .refine(
    (text) => characterCount(text) <= MAX_PASSWORD_LENGTH,
    problem("text_too_long", { max: MAX_PASSWORD_LENGTH }),
  )
  .overwrite((text) => normalized(text, "NFKC"));

const newPassword = password.refine(
  (text) => characterCount(text) >= MIN_PASSWORD_LENGTH,
  problem("text_too_short", { min: MIN_PASSWORD_LENGTH }),
);

const mailedCode = z
  .string()
  .overwrite((text) => text.replace(/[\s\p{Pd}\p{Cf}]/gu, ""))
  .min(1)
  .refine(
    (text) => /^\d+$/.test(text) && text.length === MAILED_CODE_DIGITS,
    problem("not_a_mailed_code", { digits: MAILED_CODE_DIGITS }),
  );

const useCookie = z
  .boolean()
  .default(false)
  .describe("For browsers: put the refresh token in an HttpOnly cookie instead of the reply.");

export const mandateStatus = z.enum(["none", "pending", "active", "failed"]);
export type MandateStatus = z.input<typeof mandateStatus>;

export const user = z.object({
  id,
  email: z.string(),
  emailVerified: z.boolean(),
  displayName: z.string(),
  language,
  optionalMail: z.boolean().describe("Whether mail that is not about money or a duty is sent."),
  mandateId: z.string().nullable(),
  mandateStatus,
  createdAt: timestamp,
});
export type User = z.input<typeof user>;

export const tokens = z.object({
  userId: id,
  accessToken: z.string(),
  refreshToken: z.string().optional().describe("Absent when it travels in the cookie."),
});
export type Tokens = z.input<typeof tokens>;

export const session = tokens.extend({ user });
export type Session = z.input<typeof session>;

export const signUpInput = z.object({
  email: emailAddress,
  password: newPassword,
  displayName: line(0, MAX_DISPLAY_NAME_LENGTH).optional(),
  useCookie,
});

export const signInInput = z.object({ email: emailAddress, password, useCookie });

export const refreshTokenInput = z.object({
  refreshToken: z.string().optional().describe("Without it, the cookie is used."),
});

export const passwordResetRequest = z.object({ email: emailAddress });

export const passwordResetInput = z.object({
  email: emailAddress,
  code: mailedCode,
  password: newPassword,
  useCookie,
});

export const emailVerificationInput = z.object({ code: mailedCode });

export const profileChanges = z
  .object({ displayName, language, optionalMail: z.boolean() })
  .partial();

export const passwordChangeInput = z.object({ currentPassword: password, newPassword });

export const accountDeletionInput = z.object({ password });

export const deletionBlocker = z.object({
  reason: z.enum(["organizing", "open_claim", "pending_vote", "paid_cover", "money_in_transit"]),
  poolId: id,
  poolName: z.string(),
  claimId: id.nullable(),
});
export type DeletionBlocker = z.input<typeof deletionBlocker>;
