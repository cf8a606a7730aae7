import { calendarDay, daysBefore } from "@rainpot/rules";
import { askQuestion } from "../../backend/src/features/caseFile/questions";
import { addStatement } from "../../backend/src/features/caseFile/statements";
import { fileClaim } from "../../backend/src/features/claims/filing";
import { castVote } from "../../backend/src/features/jury/voting";
import type { Context } from "../../backend/src/shared/context";
import { inTransaction } from "../../backend/src/shared/transaction";
import type { ClaimStory } from "./clubs/story";
import type { Member } from "./enrolment";
import { takePhoto, type Subject } from "./pictures/photos";
import { inRotation } from "./rotation";
import type { Scene } from "./timeline";

const DAYS_BETWEEN_STEPS = 0.17;

// Each claim gets its own camera angle, or juries would be told that its photos were seen before.
const TILTS = [-14, 30, -32, 12, 48];

interface Claimant extends Member {
  tilt: number;
}

const photograph = (context: Context, { userId, place, tilt }: Claimant, subjects: Subject[]) =>
  Promise.all(
    subjects.map((subject) => takePhoto(context, userId, { subject, variant: place, tilt })),
  );

const nextJuror = ({ db }: Context, claimant: Claimant) =>
  db.one<{ claimId: string; jurorId: string }>(
    `SELECT s.claim_id, s.juror_id FROM claims c JOIN jury_seats s ON s.claim_id = c.id
     WHERE c.pool_id = $1 AND c.claimant_id = $2 AND s.decision IS NULL`,
    [claimant.poolId, claimant.userId],
  );

async function file(context: Context, claimant: Claimant, story: ClaimStory) {
  const { poolId, userId } = claimant;
  const photoUrls = await photograph(context, claimant, story.evidence);
  await inTransaction(context, async (tx) => {
    const { itemId, timeZone } = await tx.one<{ itemId: string; timeZone: string }>(
      `SELECT i.id AS item_id, p.time_zone FROM items i JOIN pools p ON p.id = i.pool_id
       WHERE p.id = $1 AND i.owner_id = $2`,
      [poolId, userId],
    );
    const incidentDate = calendarDay(daysBefore(tx.now, 1), timeZone);
    await fileClaim(tx, poolId, userId, { ...story, itemId, incidentDate, photoUrls });
  });
}

async function ask(context: Context, claimant: Claimant, question: string) {
  const { claimId, jurorId } = await nextJuror(context, claimant);
  await inTransaction(context, (tx) => askQuestion(tx, claimId, jurorId, question));
}

async function answer(context: Context, claimant: Claimant, body: string, evidence: Subject[]) {
  const { claimId } = await nextJuror(context, claimant);
  const photoUrls = await photograph(context, claimant, evidence);
  await inTransaction(context, async (tx) => {
    const { id: questionId } = await tx.one<{ id: string }>(
      "SELECT id FROM claim_questions WHERE claim_id = $1",
      [claimId],
    );
    await addStatement(tx, claimId, claimant.userId, { body, questionId, photoUrls });
  });
}

async function vote(
  context: Context,
  claimant: Claimant,
  [decision, reason]: ClaimStory["votes"][number],
) {
  const { claimId, jurorId } = await nextJuror(context, claimant);
  await inTransaction(context, (tx) =>
    castVote(tx, claimId, jurorId, { decision, reason, shareReason: true }),
  );
}

/** Filing, the jury's question, its answer and the votes, a few hours apart. */
export function claimScenes(member: Member, story: ClaimStory, turn: number): Scene[] {
  const claimant = { ...member, tilt: inRotation(TILTS, turn) };
  const { question } = story;
  const steps: Scene["play"][] = [(context) => file(context, claimant, story)];
  if (question) {
    steps.push(
      (context) => ask(context, claimant, question.asked),
      (context) => answer(context, claimant, question.answer, question.evidence),
    );
  }
  for (const ballot of story.votes) steps.push((context) => vote(context, claimant, ballot));
  return steps.map((play, step) => ({ daysAgo: story.daysAgo - step * DAYS_BETWEEN_STEPS, play }));
}
