import { POWERS } from "@rainpot/rules/lifecycle";

export const RUNNING = {
  status: "active",
  paidMembers: 5,
  startAt: "2027-03-01T10:00:00.000Z",
  endAt: "2028-03-01T10:00:00.000Z",
};

/** A forming pool as the server sends it to a member who has paid. */
export const samplePool = ({ membership, can, ...pool } = {}) => ({
  id: "p1",
  name: "Brass band",
  description: "",
  category: "instruments",
  coverCap: 100_000,
  currency: "EUR",
  periodMonths: 12,
  timeZone: "Europe/Berlin",
  minMembers: 5,
  targetMembers: null,
  paidMembers: 3,
  status: "forming",
  formingDeadline: "2027-03-20T10:00:00.000Z",
  earliestStartAt: null,
  startAt: null,
  endAt: null,
  endedEarly: false,
  renewalOf: null,
  renewalId: null,
  fundBalance: 11_700,
  paidOut: 0,
  reserved: 0,
  organizerName: "Olga",
  terms: { covered: "Theft.", excluded: "Wear.", evidence: "Photos." },
  asOf: "2027-03-05T10:00:00.000Z",
  ...pool,
  membership: {
    role: "member",
    premiumPaid: 3900,
    chargePending: false,
    refundAmount: null,
    ...membership,
  },
  can: { ...Object.fromEntries(POWERS.map((power) => [power, false])), ...can },
});

export const sampleItem = (item = {}) => ({
  id: "i1",
  poolId: "p1",
  name: "Trumpet",
  serialNumber: null,
  photoUrls: ["https://pools.example.org/photos/7d1e4a90-2c3b-4e58-8f06-5a9b0c1d2e3f?signature=s"],
  currency: "EUR",
  declaredValue: 50_000,
  premium: 3900,
  paidAt: "2027-02-25T10:00:00.000Z",
  raisedValue: null,
  amountDue: 0,
  paymentStatus: "paid",
  coveredFrom: null,
  coveredUntil: null,
  coverUsedUp: false,
  hasOpenClaim: false,
  openClaimId: null,
  can: { edit: true, delete: true },
  ...item,
});

export const unpaidItem = (paymentStatus = "due") =>
  sampleItem({ id: paymentStatus, name: "Horn", paidAt: null, amountDue: 3900, paymentStatus });
