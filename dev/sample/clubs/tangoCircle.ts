import { MEMBER, ORGANIZER, type ClubStory } from "./story";

const TEACHER = 32;

/** Cancelled at its deadline for want of members, and refunded in full. */
export const tangoCircle: ClubStory = {
  pool: {
    name: "Tango Circle Rings",
    description: "For the rings that fly off on the dance floor.",
    category: "jewellery",
    coverCap: 80_000,
    periodMonths: 12,
    currency: "GBP",
    timeZone: "Europe/London",
  },
  foundedDaysAgo: 96,
  people: [TEACHER, MEMBER, ORGANIZER, 33, 34, 35],
  joiningDays: 12,
  posts: [
    [
      70,
      TEACHER,
      "Eighty people was ambitious for our little circle. You'll all get your money back.",
    ],
  ],
  claims: [],
};
