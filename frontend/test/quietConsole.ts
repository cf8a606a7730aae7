import { format } from "node:util";

// A test fails on any error or warning in the console, unless it replaces that method itself.
let complaints;

beforeEach(() => {
  complaints = [];
  for (const level of ["error", "warn"]) {
    jest
      .spyOn(console, level)
      .mockImplementation((...words) => complaints.push(new Error(format(...words))));
  }
});

afterEach(() => {
  if (complaints.length > 0) throw complaints[0];
});
