import { spawn } from "node:child_process";
import { once } from "node:events";

/** Starts Node with only the given variables, and collects all that it prints. */
export function startProgram(args, env, cwd) {
  const child = spawn(process.execPath, args, { cwd, env: { PATH: process.env.PATH, ...env } });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding("utf8").on("data", (text) => {
      output += text;
      child.emit("printed");
    });
  }
  const ended = once(child, "close").then(([exitCode]) => ({ exitCode, output }));

  return {
    ended,
    input: child.stdin,
    async untilPrinted(text) {
      while (!output.includes(text)) {
        const outcome = await Promise.race([once(child, "printed"), ended]);
        if ("exitCode" in outcome) throw new Error(`Ended without printing "${text}":\n${output}`);
      }
    },
    stop(signal = "SIGTERM") {
      child.kill(signal);
      return ended;
    },
  };
}
