import { range } from "es-toolkit";
import { ORGANIZER, type ClubStory } from "./story";

/** Forming. The member's test login is not in it, and so can try the invite. */
export const cyclists: ClubStory = {
  pool: {
    name: "Sunday Wheelers",
    description: "Theft and crash damage for the bikes that we ride on club runs and to work.",
    category: "bicycles",
    coverCap: 150_000,
    periodMonths: 12,
    currency: "EUR",
    timeZone: "Europe/Dublin",
    membersMayInvite: true,
  },
  foundedDaysAgo: 11,
  people: [ORGANIZER, ...range(45, 72)],
  joiningDays: 10,
  yetToPay: [58, 66, 70, 71],
  posts: [
    [
      10.9,
      ORGANIZER,
      "It has worked well for my band, so here is one for the bikes. We need 45 riders.",
    ],
    [6.3, 49, "Is a bike covered when it's locked up outside the café?"],
    [6.2, ORGANIZER, "Yes. The terms are on the overview."],
    [1.4, 55, "Over halfway 🚲 I'll bring the QR code on Sunday."],
  ],
  claims: [],
};
