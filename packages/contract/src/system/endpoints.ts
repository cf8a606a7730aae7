import { defineEndpoints } from "../core";
import { health, serverInfo } from "./schemas";

export const systemEndpoints = defineEndpoints({
  getHealth: {
    method: "GET",
    path: "/health",
    summary: "Check that the server and its database answer",
    access: "public",
    reply: health,
  },
  getServerInfo: {
    method: "GET",
    path: "/server",
    summary: "Describe this server, with links to the legal pages that its operator provides",
    access: "public",
    reply: serverInfo,
  },
  getOpenApiDocument: {
    method: "GET",
    path: "/openapi.json",
    summary: "Describe this API in OpenAPI 3.1",
    access: "public",
    download: "application/json",
  },
});
