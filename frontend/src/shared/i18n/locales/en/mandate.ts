export const mandate = {
  title: "Payment mandate",
  status: { none: "Not set up", pending: "Pending", active: "Active", failed: "Failed" },
  explanation: {
    none: "A mandate lets Rainpot collect the premiums that you confirm, and send you payouts and refunds.",
    pending: "The payment provider has not confirmed your mandate yet. This updates by itself.",
    active:
      "Premiums that you confirm are collected through it, and payouts and refunds go back the same way.",
    failed: "The payment provider turned your mandate down. Nothing was charged through it.",
  },
  action: { none: "Set up mandate", active: "Replace mandate", failed: "Try again" },
  approve: "Approve with the provider",
  earlierInUse: "Your earlier mandate stays in use meanwhile.",
  unavailable: "Payments are not set up on this server yet.",
};
