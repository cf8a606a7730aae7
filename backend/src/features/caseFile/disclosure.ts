import type { Claim, ClaimDetail, Observation } from "@rainpot/contract";
import { appealChance, earlyDayOfCover, isUndecided, payoutOnApproval } from "@rainpot/rules";
import type { Context } from "../../shared/context";
import type { Settings } from "../../shared/settings";
import { presentClaim } from "../claims/view";
import { photoUrl, photoUrls } from "../photos/links";
import type { CaseFile, CaseFileRow } from "./queries";

function* observationsOn(settings: Settings, claim: Claim, file: CaseFile): Generator<Observation> {
  const dayOfCover = earlyDayOfCover(claim.incidentDate, new Date(file.coveredFrom), file.timeZone);
  if (dayOfCover) yield { kind: "early_incident", dayOfCover };

  for (const { photoId, itemId, claimId } of file.matches) {
    const photo = { photoUrl: photoUrl(settings, photoId) };
    if (itemId === claim.itemId) yield { kind: "matches_registration_photo", ...photo };
    else if (itemId) yield { kind: "matches_other_item_photo", ...photo };
    if (claimId) yield { kind: "matches_other_claim_photo", claimId, ...photo };
  }
}

function confidentialPart(settings: Settings, claim: Claim, file: CaseFile) {
  const statementsOn = (questionId: string | null) =>
    file.statements
      .filter((statement) => statement.questionId === questionId)
      .map(({ id, body, createdAt, photoIds }) => ({
        id,
        body,
        createdAt,
        photoUrls: photoUrls(settings, photoIds),
      }));
  return {
    serialNumber: file.serialNumber,
    policeReference: file.policeReference,
    observations: [...observationsOn(settings, claim, file)],
    questions: file.questions.map(({ id, body, createdAt }) => ({
      id,
      body,
      createdAt,
      answer: statementsOn(id)[0] ?? null,
    })),
    statements: statementsOn(null),
  };
}

function reasonsShown(claim: Claim, { file, isClaimant }: CaseFileRow) {
  const decidedForViewer = isClaimant && claim.decidedBy !== null;
  return file.reasons
    .filter(({ shared }) => claim.can.decide || (shared && decidedForViewer))
    .map(({ decision, reason }) => ({ decision, reason }));
}

function appealDeadline(claim: Claim, { appealId, endAt }: CaseFile, now: Date) {
  const decidedAt = claim.decidedAt === null ? null : new Date(claim.decidedAt);
  const { deadline } = appealChance({ ...claim, decidedAt, appealId }, new Date(endAt), now);
  return deadline?.toISOString() ?? null;
}

/** The one place that settles who sees which part of a case file. */
export function discloseCaseFile({ settings, clock }: Context, row: CaseFileRow): ClaimDetail {
  const claim = presentClaim(settings, row);
  const { file, isClaimant, isJuror } = row;
  const isInsider = isClaimant || isJuror || claim.can.decide;
  return {
    terms: file.terms,
    timeZone: file.timeZone,
    item: {
      declaredValue: file.declaredValue,
      coveredFrom: file.coveredFrom,
      photoUrls: photoUrls(settings, file.itemPhotoIds),
    },
    earlierClaims: file.earlierClaims,
    timeline: file.timeline,
    payoutIfApproved: isUndecided(claim.status)
      ? payoutOnApproval(file, claim, file.earlierShortfall)
      : null,
    jurorReasons: reasonsShown(claim, row),
    organizerReason: file.organizerReason,
    appealReason: file.appealReason,
    appealId: file.appealId,
    appealDeadline: isClaimant ? appealDeadline(claim, file, clock.now()) : null,
    refileAfterWithdrawal: claim.can.withdraw && claim.voteCount === 0 && !claim.appealOf,
    confidential: isInsider ? confidentialPart(settings, claim, file) : null,
    ...claim,
  };
}
