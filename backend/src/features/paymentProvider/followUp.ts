import pTimeout from "p-timeout";
import type { Context } from "../../shared/context";
import { NotYet, type Job } from "../../shared/jobs/job";

const REQUEST_PATIENCE_MS = 5_000;

export type Progress = "pending" | "ended";

/** A job that follows a call to its end. It starts late, since a request usually gets there first. */
export const followUpJob = (
  name: string,
  follow: (context: Context, id: string) => Promise<Progress>,
): Job<{ id: string }> => ({
  name,
  delaySeconds: 2,
  async run(context, { id }) {
    if ((await follow(context, id)) === "pending") throw new NotYet("Pending at the provider");
  },
});

/** Lets a request answer with the outcome if that comes quickly. Otherwise the job finds it. */
export const waitBriefly = (context: Context, following: Promise<unknown>) =>
  pTimeout(following, { milliseconds: REQUEST_PATIENCE_MS }).catch((err: unknown) =>
    context.log.warn({ err }, "payment left to its follow-up job"),
  );
