import { readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";
import { generateSW } from "workbox-build";
import { expoExport } from "./expo.mjs";

const [folder = "dist"] = process.argv.slice(2);

const COMPRESSIBLE = /\.(js|css|html|svg|ico|webmanifest)$/;
const COMPRESSORS = { br: promisify(brotliCompress), gz: promisify(gzip) };

/** The page's template cannot hold these links: Expo's development server ignores the base path. */
async function linkManifest() {
  const page = join(folder, "index.html");
  const links = `
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icons/maskable-512.png" />`;
  await writeFile(page, (await readFile(page, "utf8")).replace("</title>", `</title>${links}`));
}

/** It keeps the app's own files for offline use, and leaves API replies and photos alone. */
async function writeServiceWorker() {
  const { warnings } = await generateSW({
    swDest: join(folder, "sw.js"),
    globDirectory: folder,
    globPatterns: ["**/*.{js,css,html,png,svg,ico,ttf,webmanifest}"],
    globIgnores: process.env.SENTRY_DSN ? [] : ["**/sentry-*.js"],
    maximumFileSizeToCacheInBytes: 8_000_000,
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    navigateFallback: "index.html",
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
}

async function compress(path) {
  const content = await readFile(path);
  for (const [extension, compressor] of Object.entries(COMPRESSORS)) {
    await writeFile(`${path}.${extension}`, await compressor(content));
  }
}

expoExport("-p", "web", "--output-dir", folder);
await linkManifest();
await writeServiceWorker();
const files = await readdir(folder, { recursive: true });
await Promise.all(
  files.filter((file) => COMPRESSIBLE.test(file)).map((file) => compress(join(folder, file))),
);
