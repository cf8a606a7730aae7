import { createInterface } from "node:readline";
import { stopOnSignal } from "../../backend/src/shared/program";
import { composeWithStandIns } from "../../dev/standInServer";

const { clockOffsetMs, trouble, worker } = JSON.parse(process.argv[2]);

const server = await composeWithStandIns(process.env);
server.clock.offsetMs = clockOffsetMs;
server.payments.setTrouble(trouble);
stopOnSignal(server.stop);
await server.listen();
if (worker) server.worker.start();
console.log("ready");

for await (const offsetMs of createInterface(process.stdin)) {
  server.clock.offsetMs = Number(offsetMs);
  console.log(`clock at ${offsetMs}`);
}
