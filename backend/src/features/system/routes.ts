import { api } from "@rainpot/contract";
import { memoize } from "es-toolkit";
import { respond, type Route } from "../../shared/http/route";
import { openApiDocument } from "./openApi";
import { describeServer } from "./serverInfo";

const openApiFile = memoize((url: string) => Buffer.from(JSON.stringify(openApiDocument(url))));

export const systemRoutes: Route[] = [
  respond(api.getHealth, async ({ db }) => {
    await db.run("SELECT");
    return { status: "ok" as const };
  }),
  respond(api.getServerInfo, describeServer),
  respond(api.getOpenApiDocument, ({ settings }) => ({ content: openApiFile(settings.publicUrl) })),
];
