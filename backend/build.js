import { readFileSync } from "node:fs";
import { build } from "esbuild";

const WORKSPACES = [".", "../packages/contract", "../packages/rules"];

const dependenciesOf = (workspace) =>
  Object.keys(JSON.parse(readFileSync(`${workspace}/package.json`, "utf8")).dependencies);

await build({
  entryPoints: ["src/main.ts", "src/admin.ts"],
  outdir: "dist",
  bundle: true,
  platform: "node",
  target: "node20",
  format: "esm",
  sourcemap: true,
  // Our own packages are TypeScript, so they are compiled in. All others load from node_modules.
  external: WORKSPACES.flatMap(dependenciesOf).filter((name) => !name.startsWith("@rainpot/")),
});
