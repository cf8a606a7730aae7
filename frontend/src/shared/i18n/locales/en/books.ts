export const books = {
  title: "Books",
  entries: "All entries",
  balance: "Balance {{balance, money}}",
  totals: {
    fund: "In the fund",
    premiums: "Premiums",
    payouts: "Payouts",
    refunds: "Refunds",
    reserved: "Reserved for undecided claims",
    shortfall: "Still owed on approved claims",
    lapsed: "Unpaid for lack of money",
    pending: "Transfers on their way",
    failed: "Failed transfers, still owed",
  },
  history: {
    title: "The fund over time",
    description:
      "Chart of the fund, from {{first, money}} on {{from, day}} to {{last, money}} on {{to, day}}. At its highest it held {{peak, money}}.",
  },
  downloads: { title: "For the treasurer", pdf: "Statement (PDF)", csv: "Ledger (CSV)" },
  mine: {
    title: "My money",
    cost: "Your pools have cost you",
    gain: "Beyond your premiums, you get",
  },
  failed: {
    title: "{{amount, money}} did not reach you",
    detail:
      "{{entry}} from {{poolName}}. The money is still yours. Check your account below, then have it sent again.",
    retry: "Send again",
    retried: "The transfer is being sent again.",
  },
  empty: {
    title: "No money has moved yet",
    pool: "Every premium, payout and refund will be listed here, for all members to see.",
    mine: "Once you pay for an item, you see here what you paid and got back in all your pools.",
  },
};
