import { pathToFileURL } from "node:url";
import { SetupProblem } from "../setupProblem";
import type { PaymentService } from "./payments";

const METHODS = ["createMandate", "charge", "payOut", "status"] as const;

/** Loads the operator's module, whose default export is their `PaymentService`. */
export async function loadPaymentModule(file: string) {
  const loaded = (await import(pathToFileURL(file).href).catch((error: unknown) => {
    throw new SetupProblem(`PAYMENT_MODULE could not be loaded from ${file}: ${String(error)}`);
  })) as { default?: Partial<PaymentService> };

  const missing = METHODS.filter((method) => typeof loaded.default?.[method] !== "function");
  if (missing.length > 0) {
    throw new SetupProblem(`The default export of PAYMENT_MODULE lacks ${missing.join(", ")}.`);
  }
  return loaded.default as PaymentService;
}
