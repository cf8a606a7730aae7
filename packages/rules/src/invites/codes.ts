export const INVITE_CODE_LENGTH = 8;

/** Leaves out what is misread for something else: 0 O, 1 I L, 2 Z, 5 S, 8 B and U V. */
const ALPHABET = "34679ACDEFGHJKMNPQRTWXY";

const CODE = new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`);
const CODE_IN_LINK = /(?:\/|%2F)join(?:\/|%2F)([a-z0-9]{4}-?[a-z0-9]{4})\b/i;
const DECORATION = /[\s\p{P}\p{Cf}]/gu;

/** `randomBelow(n)` gives a whole number from 0 to n − 1. */
export const drawInviteCode = (randomBelow: (limit: number) => number) =>
  Array.from({ length: INVITE_CODE_LENGTH }, () => ALPHABET[randomBelow(ALPHABET.length)]).join("");

/** Finds the code in what someone typed or pasted, be it the code, its link or a whole message. */
export function readInviteCode(typed: string): string | undefined {
  const text = typed.normalize("NFKC");
  const code = (CODE_IN_LINK.exec(text)?.[1] ?? text).replace(DECORATION, "").toUpperCase();
  return CODE.test(code) ? code : undefined;
}

/** In two halves, which are easier to read out: `K7MP-X4RA`. */
export const formatInviteCode = (code: string) =>
  `${code.slice(0, INVITE_CODE_LENGTH / 2)}-${code.slice(INVITE_CODE_LENGTH / 2)}`;

export const invitePath = (code: string) => `join/${code}`;
