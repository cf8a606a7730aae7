import { premiumFor, type Tariff } from "../actuary";
import { MAX_TARGET_MEMBERS } from "../lifecycle";
import { convolve, convolveStepwise, type Risk } from "./convolution";
import { chanceOfAtMost } from "./distribution";
import { project, roundChance } from "./projection";
import { riskOf } from "./risks";

// The chance by size runs to this many times the minimum, by when most of the gain is made.
const MINIMUMS_COMPARED = 4;

interface FormingPool extends Tariff {
  minMembers: number;
  paidMembers: number;
  paidValues: readonly number[];
  fundBalance: number;
}

/**
 * A pool on the day it starts with `members`, where each of those still to come brings one item
 * worth `newcomerValue`.
 */
export function projectStart(pool: FormingPool, members: number, newcomerValue: number) {
  const { minMembers, paidMembers } = pool;
  const paidRisks = pool.paidValues.map((value) => riskOf(value, pool));
  const newcomerRisk = riskOf(newcomerValue, pool);
  const newcomerPremium = premiumFor(newcomerValue, pool);
  const risksAt = (size: number) =>
    paidRisks.concat(Array<Risk>(size - paidMembers).fill(newcomerRisk));
  const fundAt = (size: number) => pool.fundBalance + (size - paidMembers) * newcomerPremium;

  const smallest = Math.max(minMembers, paidMembers);
  const largest = Math.max(
    smallest,
    members,
    Math.min(MINIMUMS_COMPARED * minMembers, MAX_TARGET_MEMBERS),
  );
  const chances: number[] = [];
  // Once the paid items are in, each step is one more member.
  let size = paidMembers - paidRisks.length;
  for (const losses of convolveStepwise(risksAt(largest))) {
    if (size >= smallest) chances.push(roundChance(chanceOfAtMost(losses, fundAt(size))));
    size++;
  }

  const fund = fundAt(members);
  return {
    ...project(convolve(risksAt(members)), { fundBalance: fund, premiums: fund, committed: 0 }),
    members,
    chanceBySize: { smallest, chances },
  };
}
