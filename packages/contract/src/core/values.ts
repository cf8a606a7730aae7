import { z } from "zod";
import { problem } from "./fieldProblems";

export const id = z.uuid();

export const timestamp = z.codec(z.iso.datetime(), z.date(), {
  decode: (iso) => new Date(iso),
  encode: (date) => date.toISOString(),
});

export const calendarDate = z.iso.date("not_a_date");

/** An amount in a reply, in the currency's minor units. */
export const money = z.int();

/** An amount in a request, in the currency's minor units. */
export const positiveMoney = z.int("not_minor_units").positive("amount_not_positive");

/** Counts code points, as PostgreSQL's char_length does. */
export const characterCount = (text: string) => Array.from(text).length;

// No script puts over 30 marks on a letter. The two half-width signs turn into marks as well.
const PILE_OF_MARKS = /[\p{M}\uff9e\uff9f]{31}/u;

/** Normalizing sorts a letter's marks in quadratic time, so text with a pile of them is left as it is. */
export const normalized = (text: string, form: "NFC" | "NFKC") =>
  PILE_OF_MARKS.test(text) ? text : text.normalize(form);

// PostgreSQL cannot store NUL or half a surrogate pair, and other control codes show as nothing.
const UNPRINTABLE = /[^\P{Cc}\n\t]|\p{Cs}/u;
const VISIBLE = /[^\s\p{Cf}]/u;

const boundedText = (tidy: (text: string) => string) => (min: number, max: number) =>
  z
    .string()
    .overwrite((text) => (VISIBLE.test(text) ? normalized(tidy(text), "NFC").trim() : ""))
    .refine((text) => min === 0 || text !== "", problem("required"))
    .refine((text) => !UNPRINTABLE.test(text), problem("text_unprintable"))
    .refine((text) => characterCount(text) >= min, problem("text_too_short", { min }))
    .refine((text) => characterCount(text) <= max, problem("text_too_long", { max }))
    .meta({ minLength: min, maxLength: max });

/** A name or title. Pasted line breaks and runs of spaces become one space. */
export const line = boundedText((text) => text.replace(/\s+/g, " "));

/** Text that keeps its line breaks, whichever program wrote them. */
export const paragraphs = boundedText((text) => text.replace(/\r\n|[\r\v\f]/g, "\n"));

const MAX_EMAIL_LENGTH = 254;

export const emailAddress = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, "not_an_email")
  .pipe(z.email("not_an_email"));

export const pageQuery = z.object({ cursor: z.string().max(400, "not_a_cursor").optional() });

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
