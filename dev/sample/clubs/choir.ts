import { range } from "es-toolkit";
import { MEMBER, ORGANIZER, type ClubStory } from "./story";

const CONDUCTOR = 10;

/** Closed after a good year, with most of the fund refunded. */
export const choir: ClubStory = {
  pool: {
    name: "St Brigid's Choir Spectacles",
    description: "Forty singers, forty pairs of glasses, and one very narrow staircase.",
    category: "eyewear",
    coverCap: 60_000,
    periodMonths: 12,
    currency: "EUR",
    timeZone: "Europe/Dublin",
  },
  foundedDaysAgo: 436,
  people: [CONDUCTOR, ORGANIZER, MEMBER, ...range(11, 48)],
  joiningDays: 16,
  posts: [
    [
      435.9,
      CONDUCTOR,
      "As agreed at the annual meeting. Ask me after practice if you need a hand.",
    ],
    [39.5, CONDUCTOR, "One claim all year! The rest of the pot is on its way back to you."],
    [39.2, 23, "Mine has arrived. That's the choir outing paid for."],
  ],
  claims: [
    {
      daysAgo: 233,
      by: 20,
      thing: { name: "Varifocals", subject: "glasses", declaredValue: 48_000 },
      type: "damage",
      description: "I put them down on the pew during the interval, and a tenor sat on them.",
      amountRequested: 39_000,
      evidence: ["brokenGlasses", "receipt"],
      votes: [
        ["approve", "They are in two pieces. Nothing to discuss."],
        ["approve", "The optician's bill is there."],
        ["approve", "It could have been any of us."],
      ],
    },
  ],
};
