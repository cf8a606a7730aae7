import { api, type Endpoint } from "@rainpot/contract";
import type { Context } from "../../shared/context";
import { networkOf } from "../../shared/http/network";
import { respond, write, type Call, type Route } from "../../shared/http/route";
import { moveToCookie } from "../auth/refreshCookie";
import { changePassword } from "./passwordChange";
import { requestPasswordReset, resetPassword } from "./passwordReset";
import { updateProfile } from "./profile";
import { getUser } from "./queries";
import { signIn, type admit } from "./signIn";
import { signUp } from "./signUp";
import { requestVerification, verifyEmail } from "./verification";
import type { Visitor } from "./visitor";

type VisitorCall = Pick<Call<Endpoint>, "http" | "idempotencyKey">;

const visitorOf = ({ http, idempotencyKey }: VisitorCall): Visitor => ({
  network: networkOf(http.request),
  idempotencyKey,
});

const handOver = (
  { settings }: Context,
  { body, http }: VisitorCall & { body: { useCookie: boolean } },
  session: Awaited<ReturnType<typeof admit>>,
) => (body.useCookie ? moveToCookie(settings, http.response, session) : session);

export const accountRoutes: Route[] = [
  respond(api.signUp, async (context, call) => {
    const applicant = { ...call.body, language: call.language() };
    return handOver(context, call, await signUp(context, applicant, visitorOf(call)));
  }),
  respond(api.signIn, async (context, call) =>
    handOver(context, call, await signIn(context, call.body, visitorOf(call))),
  ),
  respond(api.requestPasswordReset, (context, call) =>
    requestPasswordReset(context, call.body.email, visitorOf(call)),
  ),
  respond(api.resetPassword, async (context, call) =>
    handOver(context, call, await resetPassword(context, call.body, visitorOf(call))),
  ),

  respond(api.getMe, ({ db }, { userId }) => getUser(db, userId)),
  write(api.updateMe, (tx, { userId, body }) => updateProfile(tx, userId, body)),
  write(api.requestEmailVerification, (tx, { userId }) => requestVerification(tx, userId)),
  respond(api.verifyEmail, (context, { userId, body }) => verifyEmail(context, userId, body.code)),
  write(api.changePassword, (tx, call) => changePassword(tx, call, call.body)),
];
