const QUICK = {
  lifetimes: 6,
  raceRounds: 1,
  kills: 2,
  cuts: 4,
  silences: 0,
  malformedRequests: 300,
};
const FULL = {
  lifetimes: 1000,
  raceRounds: 30,
  kills: 50,
  cuts: 28,
  silences: 1,
  malformedRequests: 10_000,
};

/** How often each proof repeats: quickly in `npm test`, and in full in `npm run test:soak`. */
export const counts = import.meta.env.MODE === "soak" ? FULL : QUICK;
