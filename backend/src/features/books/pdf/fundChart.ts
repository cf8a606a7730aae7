import type { Language } from "@rainpot/contract";
import { formatMoney } from "@rainpot/rules";
import { formatDay } from "../../../shared/i18n/formats";
import type { PoolBooks } from "../totals";
import { statementWords } from "../wording";
import { COLORS, CONTENT_WIDTH, MARGIN, type Sheet } from "./sheet";

const HEIGHT = 80;
const LABEL_GAP = 4;

/** The fund's daily balance as steps. There is nothing to draw until it has lasted a night. */
export function drawFundChart(sheet: Sheet, { history, currency }: PoolBooks, language: Language) {
  const [first, ...later] = history;
  const last = later.at(-1);
  const peak = Math.max(...history.map(({ balance }) => balance));
  if (!first || !last || peak === 0) return;

  sheet.heading(statementWords.history[language]);
  sheet.paragraph(formatMoney(peak, currency, language), "note");
  const { pdf } = sheet;
  const bottom = pdf.y + HEIGHT;
  sheet.rule(MARGIN, pdf.y, CONTENT_WIDTH);

  const sinceFirst = (day: string) => Date.parse(day) - Date.parse(first.day);
  const steps = history.map(({ day, balance }) => {
    const x = MARGIN + (CONTENT_WIDTH * sinceFirst(day)) / sinceFirst(last.day);
    return `H ${x} V ${bottom - (HEIGHT * balance) / peak}`;
  });
  const line = `M ${MARGIN} ${bottom} ${steps.join(" ")}`;
  pdf.path(`${line} V ${bottom} Z`).fill(COLORS.tint);
  pdf.path(line).lineWidth(1.2).stroke(COLORS.rain);
  sheet.rule(MARGIN, bottom, CONTENT_WIDTH, COLORS.muted);

  const label = (day: string, align: "left" | "right") =>
    sheet
      .use("note")
      .text(formatDay(day, language), MARGIN, bottom + LABEL_GAP, { width: CONTENT_WIDTH, align });
  label(first.day, "left");
  label(last.day, "right");
}
