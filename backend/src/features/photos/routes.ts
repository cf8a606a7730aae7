import { api } from "@rainpot/contract";
import { respond, type Route } from "../../shared/http/route";
import type { RateLimit } from "../../shared/rateLimits";
import { Refusal } from "../../shared/refusal";
import { readPhotoFile } from "./files";
import { photoUrl, secondsLeftOnLink } from "./links";
import { storeUpload } from "./upload";

export const UPLOADS_PER_PERSON: RateLimit = {
  purpose: "upload",
  points: 300,
  seconds: 24 * 60 * 60,
};

export const photoRoutes: Route[] = [
  // Not a `write`: that would hold a database connection while the picture waits its turn.
  respond(api.uploadPhoto, async (context, { userId, file, idempotencyKey }) => {
    await context.rateLimits.spend(UPLOADS_PER_PERSON, userId);
    const photoId = await storeUpload(context, userId, file, idempotencyKey);
    return { url: photoUrl(context.settings, photoId) };
  }),

  respond(api.getPhoto, async ({ settings, photoStore }, { params, query, http }) => {
    const secondsLeft = secondsLeftOnLink(settings, params.id, query);
    const content = secondsLeft > 0 && (await readPhotoFile(photoStore, params.id, query.size));
    if (!content) throw new Refusal("access_denied");
    http.response.set("Cache-Control", `private, max-age=${secondsLeft}, immutable`);
    return { content };
  }),
];
