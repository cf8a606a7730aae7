import { memoize } from "es-toolkit";
import { isSelect, type Line } from "./pipeline";
import { statementOf, type Values } from "./queries";

interface Write {
  sql: string;
  valuesBefore: number;
}

const renumbered = ({ sql, valuesBefore }: Write) =>
  sql.replace(/\$(\d+)/g, (_, place) => `$${valuesBefore + Number(place)}`);

const merge = memoize(
  (writes: Write[]) => {
    const parts = writes.map((write, part) => `part_${part} AS (${renumbered(write)})`);
    // PostgreSQL runs a SELECT in a WITH only as far as it is read.
    const counts = writes.flatMap(({ sql }, part) =>
      isSelect(sql) ? `(SELECT count(*) FROM part_${part})` : [],
    );
    return `WITH ${parts.join()} SELECT WHERE ${[0, ...counts].join(" + ")} < 0`;
  },
  { getCacheKey: (writes) => writes.map(({ sql }) => statementOf(sql).name).join() },
);

/** Gathers writes, to send them as one statement. */
export class WriteGroup implements Line {
  private readonly writes: Write[] = [];
  private readonly values: Values = [];

  ask() {
    return Promise.reject(new Error("Writes that are sent together give no answers"));
  }

  tell(sql: string, values: Values = []) {
    this.writes.push({ sql, valuesBefore: this.values.length });
    this.values.push(...values);
    return Promise.resolve();
  }

  async sendOver(line: Line) {
    const [first, second] = this.writes;
    if (first) await line.tell(second ? merge(this.writes) : first.sql, this.values);
  }
}
