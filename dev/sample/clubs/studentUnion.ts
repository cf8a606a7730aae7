import { range } from "es-toolkit";
import { MEMBER, ORGANIZER, type ClaimStory, type ClubStory } from "./story";

const APPROVED: ClaimStory["votes"] = [
  ["approve", "The evidence backs up the account."],
  ["approve", "Clearly within our terms."],
  ["approve", "Bad luck, and a reasonable amount."],
];

/** Closing after a bad year: the fund ran out, so the last claim is paid only in part. */
export const studentUnion: ClubStory = {
  pool: {
    name: "Evening College Phones & Laptops",
    description: "For everyone in the student union who can't afford to lose their phone twice.",
    category: "electronics",
    coverCap: 100_000,
    periodMonths: 12,
    currency: "EUR",
    timeZone: "Europe/Dublin",
  },
  foundedDaysAgo: 381,
  people: [ORGANIZER, MEMBER, ...range(40, 72)],
  joiningDays: 11,
  posts: [
    [380.9, ORGANIZER, "34 of us and we're off. The code is on the canteen's notice board."],
    [210.4, 44, "Second theft from the library this term. Don't leave anything on the desks."],
    [28.2, 52, "Only part of my claim was paid. Is that right?"],
    [
      28.1,
      ORGANIZER,
      "I'm afraid so. We can only pay out what is in the pot, and it was a rough year.",
    ],
    [3.3, 47, "Are we doing this again? With more people the pot would go further."],
  ],
  claims: [
    {
      daysAgo: 322,
      by: MEMBER,
      thing: { name: "iPhone 14", subject: "phone", declaredValue: 68_000 },
      type: "damage",
      description: "It slid out of my pocket as I ran for the bus. The screen is shattered.",
      amountRequested: 24_900,
      evidence: ["crackedPhone", "receipt"],
      votes: APPROVED,
    },
    {
      daysAgo: 260,
      by: 42,
      thing: { name: "MacBook Air", subject: "laptop", declaredValue: 100_000 },
      type: "theft",
      description: "Taken from my locker at the library. The lock was cut through.",
      amountRequested: 100_000,
      policeReference: "PS-20417",
      evidence: ["receipt"],
      votes: APPROVED,
    },
    {
      daysAgo: 212,
      by: 44,
      thing: { name: "Dell XPS 13", subject: "laptop", declaredValue: 95_000 },
      type: "theft",
      description: "Someone walked off with it while I was at the library's printer.",
      amountRequested: 95_000,
      policeReference: "PS-23981",
      evidence: ["receipt"],
      votes: [["deny", "It was left unattended."], ...APPROVED],
    },
    {
      daysAgo: 121,
      by: 61,
      thing: { name: "Galaxy S24", subject: "phone", declaredValue: 89_000 },
      type: "loss",
      description:
        "It went over the side of the ferry on our field trip, in front of the whole class.",
      amountRequested: 89_000,
      evidence: ["receipt"],
      votes: APPROVED,
    },
    {
      daysAgo: 30,
      by: 52,
      thing: { name: "Pixel 9 Pro", subject: "phone", declaredValue: 98_000 },
      type: "damage",
      description:
        "It came off my handlebar mount and a car went over it. The shop says that it is beyond repair.",
      amountRequested: 98_000,
      evidence: ["crackedPhone"],
      votes: APPROVED,
    },
  ],
};
