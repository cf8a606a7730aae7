const nested = (open, close, depth) => `${open.repeat(depth)}0${close.repeat(depth)}`;
export const pileOfMarks = (count) => `a${"\u0301".repeat(count / 2)}${"\u0316".repeat(count / 2)}`;

export const TEXTS = [
  ...[
    "",
    " ",
    "\0",
    "before\0after the NUL byte",
    "\r\nX-Extra: 1",
    "\u200b\u202e",
    "\ufffd\uffff",
  ],
  ...["half a pair \ud83c in some text", "🎺".repeat(60), "ﷺ".repeat(60), "İßǅ".repeat(20)],
  ...["'; DROP TABLE pools; --", "100%_\\", "{{count}} $t(x) and more", "=1+1", "<b>bold</b>"],
  ...["__proto__", "constructor", "toString", "null", "undefined", "../../..", "%", "%00"],
  ...["NaN", "Infinity", "-1", "0", "1e309", "0x10", "1.5", "٣", "2147483648", "9".repeat(40)],
  ...["0000-00-00", "0000-01-01", "2027-02-30", "9999-12-31", "+275760-09-13", "infinity"],
  ...["0000-01-01T00:00:00Z", "9999-12-31T23:59:59.999999Z", "2027-01-01T24:00:00Z"],
  ...["00000000-0000-0000-0000-000000000000", "FFFFFFFF-FFFF-4FFF-BFFF-FFFFFFFFFFFF"],
  ...["kim@", "kim@@example.org", "kim@example.org, lee@example.org", "Etc/GMT+12", "XXX"],
  "/photos/00000000-0000-0000-0000-000000000000",
  "x".repeat(2001),
  pileOfMarks(40),
];

/** These are JSON text, since JavaScript has no value for some of them. */
export const NUMBERS = [
  ...["0", "-0", "1", "-1", "0.5", "1e-400", "1e21", "1e999", "-1e999", "9".repeat(400)],
  ...["32768", "2147483647", "2147483648", "-2147483649"],
  ...["9007199254740991", "-9007199254740991", "9007199254740993", "9223372036854775808"],
];

export const STRUCTURES = [
  ...["null", "true", "false", "[]", "{}", "[null]", "[[]]", '[""]', '["\\u0000"]', '{"length":9}'],
  ...['{"toString":1,"valueOf":1}', '{"__proto__":{"name":"x"}}', '{"$gt":""}'],
  nested("[", "]", 30_000),
  nested('{"a":', "}", 15_000),
  `[${"0,".repeat(50_000)}0]`,
  JSON.stringify("x".repeat(100_000)),
  JSON.stringify(pileOfMarks(60_000)),
];

export const HEADERS = {
  "Content-Type": [
    ...["", "json", ";;;", "text/plain", "application/json; charset", "multipart/form-data"],
    ...["application/json; charset=utf-16", "application/json; charset=utf-99"],
    ...["application/x-www-form-urlencoded", 'multipart/form-data; boundary=""', "multipart/mixed"],
  ],
  "Content-Encoding": ["gzip", "br", "deflate", "gzip, gzip", "constructor"],
  Authorization: ["", "Bearer", "Bearer ..", "Bearer a.b.c", "Bearer bnVsbA.bnVsbA.", "Basic ÿ"],
  Cookie: ["=;;", "rainpot_refresh=%E0%A4%A", "rainpot_refresh=%00", 'rainpot_refresh=j:{"a":1}'],
  "Accept-Language": ["", "*;q=0", "de;q=x,,;", "__proto__", "ÿ-".repeat(2000)],
  "Accept-Encoding": ["identity;q=0", "*;q=x", "constructor"],
  "Idempotency-Key": ["", "ÿ".repeat(4000), "the same key again"],
  "X-Forwarded-For": ["", "nowhere", "::ffff:1.2.3", "fe80::1%eth0", ",".repeat(2000)],
  Range: ["bytes=9-1", "bytes=99999999999-", "pages=1"],
};

const part = (disposition, content = "x") =>
  `--part\r\nContent-Disposition: ${disposition}\r\n\r\n${content}\r\n`;

export const HUGE_LIST_IN_FORM =
  part('form-data; name="a[4000000000]"') + part('form-data; name="a[b]"');

export const FORM_PARTS = [
  part('form-data; name="file"; filename="second"'),
  part('form-data; name="other"; filename="a"'),
  part('form-data; filename="nameless"'),
  part("form-data; name=\"file\"; filename*=nonsense''%E0%A4%A"),
  part('form-data; name="file"'),
  part('form-data; name=""'),
  part('form-data; name="__proto__[a]"'),
  part('form-data; name="a[4294967294]"') + part('form-data; name="a[]"'),
  HUGE_LIST_IN_FORM,
  part(`form-data; name="a${"[b]".repeat(4000)}"`),
  part('form-data; name="long"', "x".repeat(5000)),
  part('form-data; name="a"').repeat(50),
  part("attachment"),
  part('form-data; name="\0'),
  "--part\r\n folded: header\r\n\r\n",
  "--part\r\n\r\n",
  "--part--\r\n",
];
