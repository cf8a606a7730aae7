import type { Message } from "@rainpot/contract";
import { compact, escape } from "es-toolkit";
import type { SendMailOptions } from "nodemailer";
import { translate } from "../../shared/i18n/translate";
import type { Letter } from "./letter";

// Mail programs drop style sheets, so each element carries its own style.
const STYLE = {
  page: "margin:0;padding:20px;background:#F3F6FB;color:#16202B;font:16px/1.5 system-ui,Arial,sans-serif",
  card: "width:100%;max-width:520px;margin:0 auto;border-spacing:0",
  header:
    "padding:18px 24px;border-radius:6px 6px 0 0;border-bottom:4px solid #1B5A9B;background:#D5E5FB;color:#1B5A9B;font-size:22px;font-weight:700",
  logo: "margin-right:10px;vertical-align:middle",
  content: "padding:24px 24px 8px;border-radius:0 0 6px 6px;background:#FFFFFF",
  title: "margin:0 0 16px;font-size:20px;line-height:1.3;overflow-wrap:anywhere",
  paragraph: "margin:0 0 16px;white-space:pre-line;overflow-wrap:anywhere",
  code: "margin:0 0 16px;padding:12px;border-radius:6px;background:#D5E5FB;font:700 28px monospace;letter-spacing:4px;text-align:center",
  button:
    "display:inline-block;padding:12px 20px;border-radius:10px;background:#1B5A9B;color:#FFFFFF;font-weight:600;text-decoration:none",
  footer: "padding:16px 24px;color:#4A5666;font-size:13px",
};

function word(letter: Letter, appUrl: string) {
  const { language, values, timeZone, code, button } = letter;
  const say = (message: Message) => translate(message, language, values, timeZone);
  return {
    language,
    logoUrl: `${appUrl}/icons/mail-logo.png`,
    subject: say(letter.subject),
    paragraphs: letter.paragraphs.map(say),
    code,
    button: button && { label: say(button.label), url: `${appUrl}/${button.path}` },
    footer: say(letter.footer),
  };
}

type Wording = ReturnType<typeof word>;

const asText = ({ paragraphs, code, button, footer }: Wording) =>
  compact([
    ...paragraphs,
    code,
    button && `${button.label}:\n${button.url}`,
    `-- \nRainpot\n${footer}`,
  ]).join("\n\n");

function asHtml({ language, logoUrl, subject, paragraphs, code, button, footer }: Wording) {
  const link =
    button && `<a href="${escape(button.url)}" style="${STYLE.button}">${escape(button.label)}</a>`;
  const content = compact([
    `<h1 style="${STYLE.title}">${escape(subject)}</h1>`,
    ...paragraphs.map((text) => `<p style="${STYLE.paragraph}">${escape(text)}</p>`),
    code && `<p style="${STYLE.code}">${escape(code)}</p>`,
    link && `<p style="${STYLE.paragraph}">${link}</p>`,
  ]);
  return `<!doctype html>
<html lang="${language}">
<head><meta name="viewport" content="width=device-width"><title>${escape(subject)}</title></head>
<body style="${STYLE.page}">
<table role="presentation" style="${STYLE.card}">
<tr><td style="${STYLE.header}"><img src="${escape(logoUrl)}" alt="" width="36" height="36" style="${STYLE.logo}">Rainpot</td></tr>
<tr><td style="${STYLE.content}">${content.join("\n")}</td></tr>
<tr><td style="${STYLE.footer}">${escape(footer)}</td></tr>
</table>
</body>
</html>`;
}

export function layOut(letter: Letter, appUrl: string): SendMailOptions {
  const wording = word(letter, appUrl);
  return {
    to: letter.to,
    subject: wording.subject,
    text: asText(wording),
    html: asHtml(wording),
    headers: { "Auto-Submitted": "auto-generated" },
  };
}
