import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";
import { renderPart, renderSignedIn } from "../../../test/render";
import { replyWith } from "../../../test/replies";
import Plot from "../../shared/ui/charts/Plot";

const mockWrite = jest.fn();

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: jest.fn((...path) => ({ uri: path.join("/"), create: jest.fn(), write: mockWrite })),
}));

const FLOWS = { currency: "EUR", premiums: 30_000, payouts: 18_000, refunds: 0 };
const PAYOUT = {
  id: "t1",
  position: 3,
  poolId: "band",
  poolName: "Brass band",
  currency: "EUR",
  kind: "payout",
  status: "failed",
  createdAt: "2027-03-05T10:00:00.000Z",
  amount: 18_000,
};
const REPLIES = {
  "GET /me": { id: "me", displayName: "Olga", email: "olga@example.org", emailVerified: true },
  "GET /pools/band/books": {
    ...FLOWS,
    poolName: "Brass band",
    status: "active",
    timeZone: "Europe/Berlin",
    lastPosition: 3,
    fundBalance: 12_000,
    reserved: 4_500,
    shortfall: 0,
    history: [
      { day: "2027-03-01", balance: 30_000 },
      { day: "2027-03-05", balance: 12_000 },
    ],
  },
  "GET /pools/band/ledger": {
    items: [{ ...PAYOUT, displayName: null, amount: -18_000, balance: 12_000 }],
  },
  "GET /pools/band/ledger.csv": Uint8Array.of(1, 2).buffer,
  "GET /pools/band/statement.pdf": Uint8Array.of(3, 4).buffer,
  "GET /me/statement": { items: [PAYOUT] },
  "GET /me/statement/totals": { currencies: [FLOWS], failedTransfers: [PAYOUT] },
  "POST /transfers/t1/retry": { ...PAYOUT, status: "pending" },
};

test.each([
  ["Ledger (CSV)", "Rainpot-Brass-band.csv", "text/csv", Uint8Array.of(1, 2)],
  ["Statement (PDF)", "Rainpot-Brass-band.pdf", "application/pdf", Uint8Array.of(3, 4)],
])("the books render, and %s goes to the share sheet", async (label, name, mimeType, bytes) => {
  replyWith(REPLIES);
  await renderSignedIn("pools/band/books");
  expect(await screen.findByText("Balance €120.00")).toBeOnTheScreen();
  expect(screen.getByText("Former member")).toBeOnTheScreen();
  expect(screen.getByLabelText(/At its highest it held €300.00/)).toBeOnTheScreen();

  fireEvent.press(screen.getByRole("button", { name: label }));

  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(`file:///cache/${name}`, {
      mimeType,
      dialogTitle: name,
    }),
  );
  expect(mockWrite).toHaveBeenLastCalledWith(bytes);
});

test("My money offers to send a failed transfer again", async () => {
  const requests = replyWith(REPLIES);
  await renderSignedIn("money");
  expect(await screen.findByText("€180.00 did not reach you")).toBeOnTheScreen();

  fireEvent.press(screen.getByRole("button", { name: "Send again" }));

  expect(await screen.findByText("The transfer is being sent again.")).toBeOnTheScreen();
  expect(requests.filter(({ route }) => route === "POST /transfers/t1/retry")).toHaveLength(1);
});

test("the chart library draws on phones", () => {
  const scale = { max: 4, labels: ["empty", "half", "full"] };
  renderPart(<Plot values={[3, 1]} scale={scale} width={280} height={140} />);

  expect(screen.getByText("half")).toBeOnTheScreen();
});
