import type { Books } from "@rainpot/contract/books";

const DAY_MS = 86_400_000;

/** One balance for every day, so that a quiet month is as wide in the chart as a busy one. */
export const dailyFund = (history: Books["history"]) =>
  history.flatMap(({ day, balance }, place) => {
    const next = history[place + 1];
    const days = next ? (Date.parse(next.day) - Date.parse(day)) / DAY_MS : 1;
    return Array.from({ length: days }, () => balance);
  });
