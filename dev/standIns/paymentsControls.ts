import { Router, urlencoded } from "express";
import { z } from "zod";
import type { PaymentStandIn } from "./payments";

const outcomeSetting = z.object({
  outcome: z.enum(["active", "pending", "failed"]),
  email: z.string().optional(),
});

const approval = z.object({
  mandateId: z.string(),
  returnUrl: z.url(),
  status: z.enum(["active", "failed"]),
});

export const APPROVAL_PATH = "/payments/approval";

const APPROVAL_PAGE = `<!doctype html>
<html lang="en">
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Stand-in bank</title>
  <body style="font: 1rem/1.5 system-ui; max-width: 28rem; margin: 4rem auto; padding: 0 1rem">
    <h1>Stand-in bank</h1>
    <p>Rainpot asks for a mandate to collect your premiums. No real money moves.</p>
    <form method="post">
      <button name="status" value="active" style="padding: 0.75rem 1.5rem">Approve</button>
      <button name="status" value="failed" style="padding: 0.75rem 1.5rem">Decline</button>
    </form>
  </body>
</html>`;

/** The switch for the stand-in's answers, and the page on which a pending mandate is approved. */
export const paymentControls = (payments: PaymentStandIn) =>
  Router()
    .put("/payments", async (request, response) => {
      const { outcome, email } = outcomeSetting.parse(request.body);
      await payments.setOutcome(outcome, email);
      response.json({ outcome, email });
    })
    .get(APPROVAL_PATH, (_request, response) => response.send(APPROVAL_PAGE))
    .post(APPROVAL_PATH, urlencoded(), async (request, response) => {
      const { mandateId, returnUrl, status } = approval.parse({
        ...request.query,
        ...request.body,
      });
      await payments.decideMandate(mandateId, status);
      response.redirect(303, returnUrl);
    });
