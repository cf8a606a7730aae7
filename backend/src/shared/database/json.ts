/** The rows of a query as one JSON column, which Node reads far faster than as many rows. */
export const listOf = (select: string) =>
  `array_to_json(ARRAY(SELECT entry FROM (${select}) entry))`;

/** A timestamp as replies give it. */
export const isoInstant = (column: string) =>
  `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
