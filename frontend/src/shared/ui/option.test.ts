import { expect, test } from "vitest";
import { matchingOptions } from "./option";

const options = [
  { value: "EUR", label: "EUR", description: "Euro" },
  { value: "ISK", label: "ISK", description: "Icelandic króna" },
];

test.each(["isk", " KRONA ", "króna"])("a search for %j finds the króna alone", (search) => {
  expect(matchingOptions(options, search)).toEqual([options[1]]);
});
