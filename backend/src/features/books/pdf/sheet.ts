import { createRequire } from "node:module";
import PDFDocument from "pdfkit";

export const COLORS = { text: "#16202B", muted: "#4A5666", rain: "#1B5A9B", tint: "#D5E5FB" };

export const MARGIN = 56;
export const CONTENT_WIDTH = 483;
const FOOTER_HEIGHT = 24;
const ROW_PADDING = 4;
const COLUMN_GAP = 8;
// A heading is never left alone at the foot of a page.
const ROOM_FOR_SECTION = 100;

// The fonts built into PDF have no Greek or Cyrillic letters.
const fontFile = (name: string) =>
  createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`);
const REGULAR = fontFile("DejaVuSansCondensed");
const BOLD = fontFile("DejaVuSansCondensed-Bold");

const STYLES = {
  title: { font: BOLD, size: 20, color: COLORS.text },
  heading: { font: BOLD, size: 12, color: COLORS.rain },
  body: { font: REGULAR, size: 9, color: COLORS.text },
  strong: { font: BOLD, size: 9, color: COLORS.text },
  note: { font: REGULAR, size: 8, color: COLORS.muted },
};
type Style = keyof typeof STYLES;

// With a list of features, even an empty one, a line is shaped whole and not word by word.
const UNBROKEN = { lineBreak: false, features: [] };

export interface Column {
  width: number;
  align?: "right";
}

/** A4 pages that are filled from top to bottom. */
export class Sheet {
  readonly pdf;

  constructor(title: string, language: string) {
    this.pdf = new PDFDocument({
      size: "A4",
      margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: MARGIN + FOOTER_HEIGHT },
      autoFirstPage: false,
      font: REGULAR,
      // The cache would keep every amount ever printed.
      fontLayoutCache: false,
      info: { Title: title, Creator: "Rainpot" },
      lang: language,
    });
  }

  use(style: Style) {
    const { font, size, color } = STYLES[style];
    return this.pdf.font(font).fontSize(size).fillColor(color);
  }

  makeRoom(height: number) {
    if (this.pdf.y + height > this.pdf.page.maxY()) this.pdf.addPage();
  }

  paragraph(text: string, style: Style = "body") {
    this.use(style).text(text, MARGIN, this.pdf.y, {
      width: CONTENT_WIDTH,
      paragraphGap: ROW_PADDING,
    });
  }

  heading(text: string) {
    this.use("heading").moveDown();
    this.makeRoom(ROOM_FOR_SECTION);
    this.paragraph(text, "heading");
  }

  rule(x: number, y: number, width: number, color = COLORS.tint) {
    this.pdf
      .moveTo(x, y)
      .lineTo(x + width, y)
      .lineWidth(0.5)
      .stroke(color);
  }

  /** Wrapping shapes every word several times over, so a cell that fits on a line goes without. */
  private cell(text: string, { width, align }: Column) {
    const box = { width: align ? width : width - COLUMN_GAP, align };
    const spare = box.width - this.pdf.widthOfString(text, UNBROKEN);
    return spare < 0 || text.includes("\n")
      ? { text, width, indent: 0, options: box, height: this.pdf.heightOfString(text, box) }
      : {
          text,
          width,
          indent: align ? spare : 0,
          options: UNBROKEN,
          height: this.pdf.currentLineHeight(true),
        };
  }

  /** A table row, as high as its longest cell needs, and never split between pages. */
  row(columns: Column[], texts: string[], style: Style = "body") {
    this.use(style);
    const cells = columns.map((column, index) => this.cell(texts[index] ?? "", column));
    const height = Math.max(...cells.map((cell) => cell.height)) + 2 * ROW_PADDING;
    this.makeRoom(height);

    const top = this.pdf.y;
    let x = MARGIN;
    // A new page has brought its footer's style.
    this.use(style);
    for (const { text, width, indent, options } of cells) {
      this.pdf.text(text, x + indent, top + ROW_PADDING, options);
      x += width;
    }
    this.pdf.y = top + height;
    this.rule(MARGIN, this.pdf.y, CONTENT_WIDTH, style === "strong" ? COLORS.rain : COLORS.tint);
  }

  footer(text: string, pageNumber: string) {
    const { y, page } = this.pdf;
    const top = page.height - MARGIN;
    // With a height of its own, text below the margin starts no new page.
    const box = { width: CONTENT_WIDTH, height: FOOTER_HEIGHT };
    this.use("note").text(pageNumber, MARGIN, top, { ...box, align: "right" });
    const width = CONTENT_WIDTH - this.pdf.widthOfString(pageNumber) - COLUMN_GAP;
    this.pdf.text(text, MARGIN, top, { ...box, width });
    this.pdf.y = y;
  }
}
