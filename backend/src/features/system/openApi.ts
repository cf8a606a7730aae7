import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from "@asteasolutions/zod-to-openapi";
import { api, errorReply, type Access, type Endpoint } from "@rainpot/contract";
import { z } from "zod";
import manifest from "../../../package.json" with { type: "json" };

const PATH_PARAM = /:(\w+)/g;

const AUDIENCE: Record<Access, string> = {
  public: "For anyone.",
  user: "For anyone who is signed in.",
  member: "For the pool's members.",
  organizer: "For the pool's organizer.",
  owner: "For the member whose record it is.",
  juror: "For the claim's jurors.",
};

const writeHeaders = z.object({
  "Idempotency-Key": z.string().optional().describe("A repeat gets the first answer."),
});
const fileForm = z.object({ file: z.string().meta({ format: "binary" }) });
const failure = errorReply.meta({ id: "Failure" });

const asJson = (schema: z.ZodType) => ({ "application/json": { schema } });

function requestOf({ method, path, query, body, upload }: Endpoint): RouteConfig["request"] {
  const params = path.match(PATH_PARAM) ?? [];
  return {
    params: z.object(Object.fromEntries(params.map((param) => [param.slice(1), z.string()]))),
    query: query as z.ZodObject | undefined,
    headers: method === "GET" ? undefined : writeHeaders,
    body: upload
      ? { content: { "multipart/form-data": { schema: fileForm } } }
      : body && { content: asJson(body) },
  };
}

function successOf({ reply, download, status }: Endpoint): RouteConfig["responses"] {
  if (download)
    return { 200: { description: "The file", content: { [download]: { schema: {} } } } };
  if (reply) return { [status ?? 200]: { description: "Done", content: asJson(reply) } };
  return { [status ?? 204]: { description: "Done" } };
}

export function openApiDocument(serverUrl: string) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent("securitySchemes", "accessToken", { type: "http", scheme: "bearer" });
  for (const [operationId, endpoint] of Object.entries<Endpoint>(api)) {
    registry.registerPath({
      operationId,
      method: endpoint.method.toLowerCase() as RouteConfig["method"],
      path: endpoint.path.replace(PATH_PARAM, "{$1}"),
      summary: endpoint.summary,
      description: AUDIENCE[endpoint.access],
      security: endpoint.access === "public" ? [] : [{ accessToken: [] }],
      request: requestOf(endpoint),
      responses: {
        ...successOf(endpoint),
        default: { description: "A failure", content: asJson(failure) },
      },
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: "3.1.0",
    info: { title: "Rainpot", version: manifest.version },
    servers: [{ url: serverUrl }],
  });
}
