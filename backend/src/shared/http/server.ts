import { createServer, IncomingMessage, ServerResponse } from "node:http";
import type { Express } from "express";

// Longer than a proxy keeps an idle connection, so that the proxy is the one to close it.
const KEEP_ALIVE_MS = 125_000;

const inherit = <Parent extends object>(child: object, parent: Parent) =>
  Object.setPrototypeOf(child, parent) as Parent;

/**
 * Express sets the prototype of every request and response, and V8 is slow with an object whose
 * prototype has changed. Here Node creates them with that prototype, so nothing changes.
 */
export function serve(app: Express) {
  class AppRequest extends IncomingMessage {
    declare private offersUpgrade: boolean;

    // Java's client and `curl --http2` offer HTTP/2 with ordinary requests. Node 20 has no
    // `shouldUpgradeCallback`, and would hand them all to the socket server.
    get upgrade() {
      return this.offersUpgrade && this.headers.upgrade?.toLowerCase() === "websocket";
    }

    set upgrade(isOffered) {
      this.offersUpgrade = isOffered;
    }
  }
  class AppResponse<Request extends IncomingMessage> extends ServerResponse<Request> {}
  app.request = inherit(AppRequest.prototype, app.request);
  app.response = inherit(AppResponse.prototype, app.response);
  return createServer(
    { IncomingMessage: AppRequest, ServerResponse: AppResponse, keepAliveTimeout: KEEP_ALIVE_MS },
    app,
  );
}
