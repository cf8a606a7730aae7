import { range } from "es-toolkit";
import { MEMBER, ORGANIZER, type ClubStory } from "./story";

/** Active, with claims that are paid, denied, escalated and in review. */
export const brassBand: ClubStory = {
  pool: {
    name: "Riverside Brass Band",
    description: "Our own instruments, at rehearsals, on the march and in the back of the van.",
    category: "instruments",
    coverCap: 200_000,
    periodMonths: 12,
    currency: "EUR",
    timeZone: "Europe/Dublin",
  },
  foundedDaysAgo: 170,
  people: [ORGANIZER, ...range(1, 67)],
  joiningDays: 19,
  posts: [
    [
      169.9,
      ORGANIZER,
      "Welcome! We need 67 players for cover to start, so please nudge your section, and the youth band too.",
    ],
    [165.2, 4, "Do I enter what I paid for my drum, or what it would cost today?"],
    [165.1, ORGANIZER, "What a used one in the same condition would cost today."],
    [150.8, ORGANIZER, "That's 67. We are covered from today 🎺"],
    [
      93.1,
      MEMBER,
      "Trumpet is back from the workshop and plays better than before. Thank you all.",
    ],
    [
      40.3,
      12,
      "Tip from the repairer: never leave an instrument on a chair in the break. Half of his work comes from that.",
    ],
    [12.2, 7, "What happens to the money if nothing else breaks?"],
    [12.1, 2, "It comes back to us at the end, in proportion to what we paid in."],
    [0.2, ORGANIZER, "The van leaves at 8 on Saturday. Hard cases only, please!"],
  ],
  claims: [
    {
      daysAgo: 104,
      by: MEMBER,
      thing: { name: "Bach Stradivarius trumpet", subject: "trumpet", declaredValue: 185_000 },
      type: "damage",
      description:
        "A gust blew my music stand over at the park concert, and it took the trumpet with it. The bell is creased. The workshop's quote is attached.",
      amountRequested: 32_000,
      evidence: ["dentedTrumpet", "receipt"],
      votes: [
        ["approve", "The photo and the quote match the account."],
        ["approve", "Half the band saw it happen."],
        ["approve", "A plain accident, and a fair price for the repair."],
      ],
    },
    {
      daysAgo: 58,
      by: 9,
      thing: { name: "King tenor trombone", subject: "trombone", declaredValue: 110_000 },
      type: "damage",
      description: "The slide has been getting slower since last winter, and now needs replating.",
      amountRequested: 41_000,
      evidence: ["receipt"],
      votes: [
        ["deny", "Sorry, but this is wear, which our terms leave out."],
        ["approve", "It can't be played as it is."],
        ["deny", "It began before our cover did."],
        ["deny", "There was no accident. This is upkeep."],
      ],
    },
    {
      daysAgo: 6.5,
      by: 18,
      thing: { name: "Pearl marching snare", subject: "drum", declaredValue: 64_000 },
      type: "loss",
      description:
        "I put the drum in the coach's hold after the contest, and it was not there when we got home. The coach firm has found nothing.",
      amountRequested: 64_000,
      evidence: ["receipt"],
      votes: [
        ["approve", "It was loaded with everything else. Nobody could have done more."],
        ["deny", "The coach firm should be asked to pay first."],
      ],
    },
    {
      daysAgo: 1.1,
      by: 6,
      thing: { name: "Besson Sovereign cornet", subject: "trumpet", declaredValue: 160_000 },
      type: "damage",
      description:
        "The strap of my gig bag tore on the stairs to the band room, and the cornet landed bell first. It has a deep dent and plays flat.",
      amountRequested: 20_000,
      evidence: ["dentedTrumpet"],
      question: {
        asked: "Has a workshop looked at it? How did you arrive at the amount?",
        answer: "Yes, this morning. Here is their quote for taking the dent out.",
        evidence: ["receipt"],
      },
      votes: [
        ["approve", "The dent is plain to see, and the quote is modest."],
        ["approve", "An accident on the way to rehearsal is what the pool is for."],
      ],
    },
  ],
};
