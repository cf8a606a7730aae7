import { plainAmount } from "@rainpot/rules";
import { xorBy } from "es-toolkit";
import { auditBooks } from "../../backend/src/features/ledger/audit";
import { addItem, formingPool, payForItem } from "./pools";

const NEWCOMERS = ["Pia", "Quin", "Rui", "Sol", "Teo"];

function memberOf(server, pool, person) {
  const add = (declaredValue, details) => addItem(person, pool, { declaredValue, ...details });
  return {
    ...person,
    add,
    /** Adds an item, pays, and gives the item as it then stands. */
    async cover(declaredValue, details) {
      const { id } = await add(declaredValue, details);
      await person.pay({ id: pool.id });
      return person.getItem({ id });
    },
    standing: async () => (await person.getPool({ id: pool.id })).membership,
    async bankAnswers(outcome) {
      await server.payments.setOutcome(outcome, person.email);
      await server.finishJobs();
    },
  };
}

/**
 * The cast of a story about money: a forming pool for five, where a premium is 1.04 times the value,
 * and as many of Olga, Ana and Ben as have `joined`. `start` has newcomers pay until it runs.
 */
export async function club(server, options) {
  const { pool, members, invite } = await formingPool(server, options);
  const [olga, ana, ben] = members.map((person) => memberOf(server, pool, person));

  async function start() {
    const { minMembers, paidMembers } = await olga.getPool({ id: pool.id });
    for (const name of NEWCOMERS.slice(0, minMembers - paidMembers)) {
      const newcomer = await server.signUp(name);
      await newcomer.joinPool({ code: invite.code });
      await payForItem(newcomer, pool, { declaredValue: 10_000 });
      members.push(newcomer);
    }
    return olga.getPool({ id: pool.id });
  }

  async function ledger() {
    await server.finishJobs();
    return ledgerTable(server, pool.id);
  }

  return { pool, olga, ana, ben, people: members, start, ledger };
}

/** What went into and out of a pool's fund, laid out for `toMatchInlineSnapshot`. */
export async function ledgerTable(server, poolId) {
  const entries = await server.db.rows(
    `SELECT e.kind, coalesce(u.display_name, 'Former member') AS member, e.fund_change,
            e.fund_balance, p.currency, coalesce(t.status, 'paid') AS status
     FROM ledger_entries e
     JOIN pools p ON p.id = e.pool_id
     JOIN users u ON u.id = e.user_id
     LEFT JOIN transfers t ON t.id = e.transfer_id
     WHERE e.pool_id = $1 AND e.kind <> 'arrival'
     ORDER BY e.position`,
    [poolId],
  );
  const line = (kind, member, amount, fund, status) =>
    `${kind.padEnd(9)}${member.padEnd(14)}${amount.padStart(8)}${fund.padStart(10)}  ${status}\n`;
  const lines = entries.map(({ kind, member, fundChange, fundBalance, currency, status }) =>
    line(
      kind,
      member,
      plainAmount(fundChange, currency),
      plainAmount(fundBalance, currency),
      status,
    ),
  );
  return ["\n", line("entry", "member", "amount", "fund", "status"), ...lines].join("");
}

/** Empty when the audit is clean and the provider moved exactly the money that Rainpot booked. */
export async function moneyProblems(server) {
  const findings = await auditBooks(server.db, server.clock.now());
  const problems = findings.filter(({ check }) => !check.startsWith("stuck"));

  const moved = (await server.payments.movements()).filter(({ status }) => status === "active");
  const booked = await server.db.rows(
    `SELECT provider_id AS id, amount, user_id FROM charges WHERE status = 'paid'
     UNION ALL SELECT provider_id, amount, user_id FROM transfers WHERE status = 'paid'`,
  );
  const unmatched = xorBy(moved, booked, ({ id, amount, userId }) => `${id} ${amount} ${userId}`);
  return [...problems, ...unmatched];
}
