import { z } from "zod";

export const LEGAL_PAGES = ["imprint", "privacy", "terms"] as const;

export const health = z.object({ status: z.literal("ok") });

export const serverInfo = z.object({
  product: z.literal("rainpot"),
  version: z.string(),
  appUrl: z.string(),
  paymentsEnabled: z.boolean(),
  legalPages: z.array(z.object({ page: z.enum(LEGAL_PAGES), url: z.string() })),
});
export type ServerInfo = z.input<typeof serverInfo>;
