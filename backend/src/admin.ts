import {
  category,
  checkInput,
  coverFields,
  emailAddress,
  fieldErrors,
  lossRate,
} from "@rainpot/contract";
import { minorUnitsPerWhole } from "@rainpot/rules";
import { z } from "zod";
import { auditBooks } from "./features/ledger/audit";
import { checkPaymentService } from "./features/paymentProvider/conformance";
import { listLossRates, setLossRate } from "./features/quotes/lossRates";
import { withConnection } from "./shared/database/connection";
import { queriesOn, type Queryable } from "./shared/database/queries";
import { translate } from "./shared/i18n/translate";
import { runProgram } from "./shared/program";
import { loadPaymentModule } from "./shared/services/paymentModule";
import { databaseVariables, paymentVariables, readVariables } from "./shared/settings";
import { SetupProblem } from "./shared/setupProblem";

const USAGE = `Usage: npm run admin -- COMMAND

  loss-rates                       Show each category's yearly loss rate
  set-loss-rate CATEGORY RATE      Set the rate for new pools, such as 0.12 for 12%
  audit                            Check every pool's books, and fail if anything is wrong
  check-payments EMAIL [CURRENCY]  Try PAYMENT_MODULE. It moves money, so use a sandbox`;

function readArguments<Shape extends z.ZodRawShape>(
  shape: Shape,
  given: Record<keyof Shape, unknown>,
) {
  const checked = checkInput(z.object(shape), given);
  if (checked.ok) return checked.value;
  const lines = Object.entries(checked.problems).map(
    ([name, { code, params }]) =>
      `${name.toUpperCase()}: ${translate(fieldErrors[code], "en", params)}`,
  );
  throw new SetupProblem(lines.join("\n"));
}

const withDatabase = <Result>(work: (db: Queryable) => Promise<Result>) =>
  withConnection(readVariables(databaseVariables, process.env).DATABASE_URL, async (connection) => {
    const db = queriesOn(connection);
    if (await db.count("SELECT WHERE to_regclass('loss_rates') IS NULL")) {
      throw new SetupProblem(
        "This database has no Rainpot tables yet. Start the server once first.",
      );
    }
    return work(db);
  });

async function showLossRates() {
  for (const rate of await withDatabase(listLossRates)) {
    console.log(`${rate.category.padEnd(12)} ${rate.lossRate}`);
  }
}

async function changeLossRate([name, typedRate]: string[]) {
  const change = readArguments(
    { category, rate: lossRate },
    { category: name?.toLowerCase(), rate: typedRate && Number(typedRate.replace(",", ".")) },
  );
  await withDatabase((db) => setLossRate(db, change.category, change.rate));
  await showLossRates();
}

async function audit() {
  const findings = await withDatabase((db) => auditBooks(db, new Date()));
  for (const { poolId, check, detail } of findings)
    console.log(`Pool ${poolId}, ${check}: ${detail}`);
  if (findings.length > 0) process.exitCode = 1;
  else console.log("The books are in order.");
}

async function checkPayments([email, currency = "EUR"]: string[]) {
  const trial = readArguments(
    { email: emailAddress, currency: coverFields.currency },
    { email, currency },
  );
  const { PAYMENT_MODULE, PUBLIC_URL } = readVariables(paymentVariables, process.env);
  const passed = await checkPaymentService(await loadPaymentModule(PAYMENT_MODULE), {
    ...trial,
    amount: minorUnitsPerWhole(trial.currency),
    returnUrl: PUBLIC_URL,
    report: console.log,
  });
  // The operator's module may keep connections open.
  process.exit(passed ? 0 : 1);
}

const COMMANDS = new Map([
  ["loss-rates", showLossRates],
  ["set-loss-rate", changeLossRate],
  ["audit", audit],
  ["check-payments", checkPayments],
]);

runProgram(async () => {
  const [name = "", ...args] = process.argv.slice(2);
  const command = COMMANDS.get(name);
  if (!command) throw new SetupProblem(USAGE);
  await command(args);
});
