// What a reply shows as it is stored is built as JSON by PostgreSQL: the driver takes longer over
// many rows, columns and timestamps than the query does.

export const objectOf = (columns: string) =>
  `(SELECT row_to_json(fields) FROM (SELECT ${columns}) fields)`;

export const listOf = (select: string) =>
  `array_to_json(ARRAY(SELECT entry FROM (${select}) entry))`;

/** A timestamp as replies give it. */
export const isoInstant = (column: string) =>
  `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** A reply that is sent as it is. */
export class JsonText {
  constructor(readonly text: string) {}
}
