import { byId } from "../terms";
import { courtInvariants } from "./court";
import { moneyInvariants } from "./money";
import { poolInvariants } from "./pools";
import { providerInvariants } from "./provider";

// These import nothing from the rules package or the server, so they cannot share a mistake.
const OF_EACH_POOL = { ...moneyInvariants, ...poolInvariants, ...courtInvariants };

function hold(invariants, moment) {
  for (const [rule, check] of Object.entries(invariants)) {
    try {
      check(moment);
    } catch (cause) {
      throw new Error(`It is not true that ${rule}`, { cause });
    }
  }
}

export function checkInvariants({ earlierPools, caughtUpIds, ...moment }) {
  hold(providerInvariants, moment);
  for (const pool of moment.pools) {
    const before = byId(earlierPools, pool.id) ?? pool;
    hold(OF_EACH_POOL, { ...moment, pool, before, isCaughtUp: caughtUpIds.has(pool.id) });
  }
}
