import { decision, id } from "@rainpot/contract";
import { Router } from "express";
import { z } from "zod";
import type { StandInServer } from "../standInServer";
import { fillPool } from "./fillPool";
import { readLogins } from "./logins";
import { castSampleVotes } from "./sampleVotes";

const filling = z.object({ poolId: id, seatsLeft: z.int().min(0).default(0) });
const voting = z.object({ claimId: id, decision, votes: z.int().min(1).optional() });

const FORMING_POOLS = `
  SELECT id, format('%s (%s of %s)', name, paid_members, coalesce(target_members, min_members)) AS label
  FROM pools WHERE status = 'forming' ORDER BY created_at DESC`;

const CLAIMS_IN_REVIEW = `
  SELECT c.id, format('%s (%s of %s votes in), %s',
                      i.name, c.approvals + c.denials, c.juror_count, p.name) AS label
  FROM claims c JOIN items i ON i.id = c.item_id JOIN pools p ON p.id = c.pool_id
  WHERE c.status = 'in_review' ORDER BY c.created_at DESC`;

/** `change` runs a piece of work when no other control is at work, and then the jobs that it left. */
export const sampleControls = (
  server: StandInServer,
  change: (work: () => Promise<number>) => Promise<unknown>,
) =>
  Router()
    .get("/sample", async (_request, response) =>
      response.json({
        ...(await readLogins(server.context)),
        pools: await server.db.rows(FORMING_POOLS),
        claims: await server.db.rows(CLAIMS_IN_REVIEW),
      }),
    )
    .post("/sample/members", async (request, response) => {
      const { poolId, seatsLeft } = filling.parse(request.body);
      response.json({ paid: await change(() => fillPool(server, poolId, seatsLeft)) });
    })
    .post("/sample/votes", async (request, response) => {
      const { claimId, decision, votes } = voting.parse(request.body);
      const cast = () => castSampleVotes(server.context, claimId, decision, votes);
      response.json({ voted: await change(cast) });
    });
