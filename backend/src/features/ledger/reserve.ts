import type { Transaction } from "../../shared/context";
import { publish } from "../realtime/publish";

/** Holds part of a locked pool's fund for an undecided claim, or frees it. No money moves. */
export async function changeReserve(tx: Transaction, poolId: string, change: number) {
  await tx.run("UPDATE pools SET reserved = reserved + $2 WHERE id = $1", [poolId, change]);
  publish(tx, { type: "pool.changed", poolId });
}
