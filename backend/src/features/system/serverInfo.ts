import { readdir } from "node:fs/promises";
import { parse } from "node:path";
import { LEGAL_PAGES, type ServerInfo } from "@rainpot/contract";
import manifest from "../../../package.json" with { type: "json" };
import type { Context } from "../../shared/context";
import type { Settings } from "../../shared/settings";

async function listLegalPages({ legalDir, publicUrl }: Settings) {
  const files = legalDir ? await readdir(legalDir) : [];
  return LEGAL_PAGES.flatMap((page) => {
    const file = files.find((name) => parse(name).name.toLowerCase() === page);
    return file ? { page, url: `${publicUrl}/legal/${file}` } : [];
  });
}

export const describeServer = async ({ settings, payments }: Context): Promise<ServerInfo> => ({
  product: "rainpot",
  version: manifest.version,
  appUrl: settings.appUrl,
  paymentsEnabled: payments !== null,
  legalPages: await listLegalPages(settings),
});
