import type { claimDetail, Observation } from "@rainpot/contract";
import { appealChance, earlyDayOfCover, isUndecided, payoutOnApproval } from "@rainpot/rules";
import type { z } from "zod";
import type { Context } from "../../shared/context";
import type { Settings } from "../../shared/settings";
import { presentClaim, type ClaimView } from "../claims/view";
import { photoUrl, photoUrls } from "../photos/links";
import type { CaseFileRow } from "./queries";

function* observationsOn(settings: Settings, file: CaseFileRow): Generator<Observation> {
  const dayOfCover = earlyDayOfCover(file.incidentDate, file.coveredFrom, file.timeZone);
  if (dayOfCover) yield { kind: "early_incident", dayOfCover };

  for (const { photoId, itemId, claimId } of file.matches) {
    const photo = { photoUrl: photoUrl(settings, photoId) };
    if (itemId === file.itemId) yield { kind: "matches_registration_photo", ...photo };
    else if (itemId) yield { kind: "matches_other_item_photo", ...photo };
    if (claimId) yield { kind: "matches_other_claim_photo", claimId, ...photo };
  }
}

function confidentialPart(settings: Settings, file: CaseFileRow) {
  const statementsOn = (questionId: string | null) =>
    file.statements
      .filter((statement) => statement.questionId === questionId)
      .map(({ id, body, createdAt, photoIds }) => ({
        id,
        body,
        createdAt: new Date(createdAt),
        photoUrls: photoUrls(settings, photoIds),
      }));
  return {
    serialNumber: file.serialNumber,
    policeReference: file.policeReference,
    observations: [...observationsOn(settings, file)],
    questions: file.questions.map(({ id, body, createdAt }) => ({
      id,
      body,
      createdAt: new Date(createdAt),
      answer: statementsOn(id)[0] ?? null,
    })),
    statements: statementsOn(null),
  };
}

function reasonsShown(claim: ClaimView, file: CaseFileRow) {
  const decidedForViewer = file.isClaimant && claim.decidedBy !== null;
  return file.reasons
    .filter(({ shared }) => claim.can.decide || (shared && decidedForViewer))
    .map(({ decision, reason }) => ({ decision, reason }));
}

/** The one place that settles who sees which part of a case file. */
export function discloseCaseFile(
  { settings, clock }: Context,
  file: CaseFileRow,
): z.output<typeof claimDetail> {
  const claim = presentClaim(settings, file);
  const isInsider = file.isClaimant || file.isJuror || claim.can.decide;
  return {
    terms: file.terms,
    timeZone: file.timeZone,
    item: {
      declaredValue: file.declaredValue,
      coveredFrom: file.coveredFrom,
      photoUrls: photoUrls(settings, file.itemPhotoIds),
    },
    earlierClaims: file.earlierClaims,
    timeline: file.timeline.map(({ kind, at }) => ({ kind, at: new Date(at) })),
    payoutIfApproved: isUndecided(claim.status)
      ? payoutOnApproval(file, claim.amountRequested, file.earlierShortfall)
      : null,
    jurorReasons: reasonsShown(claim, file),
    organizerReason: file.organizerReason,
    appealReason: file.appealReason,
    appealId: file.appealId,
    appealDeadline: file.isClaimant ? appealChance(file, file.endAt, clock.now()).deadline : null,
    refileAfterWithdrawal: claim.can.withdraw && claim.voteCount === 0 && !claim.appealOf,
    confidential: isInsider ? confidentialPart(settings, file) : null,
    ...claim,
  };
}
