import pg from "pg";
import type { Logger } from "pino";
import { queriesOn, type Queryable } from "./queries";

export interface Database extends Queryable {
  connections: pg.Pool;
}

// Amounts and rates are integers far below 2^53, and a calendar date has no time zone.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);
types.setTypeParser(pg.types.builtins.DATE, String);

export function connectDatabase(url: string, log: Logger): Database {
  const connections = new pg.Pool({ connectionString: url, types });
  // Without listeners, a cut connection would end the process.
  const noteLoss = (err: Error) => log.warn({ err }, "database connection lost");
  connections.on("error", noteLoss);
  connections.on("connect", (connection) => connection.on("error", noteLoss));
  return { ...queriesOn(connections), connections };
}
