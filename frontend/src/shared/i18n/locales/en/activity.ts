export const activity = {
  title: "Activity",
  new: "New",
  empty: {
    title: "Nothing has happened yet",
    message: "News from your pools shows here: who joined, claims, payouts and refunds.",
  },
  needsYou: {
    title: "Needs you",
    due: "{{pool}} · by {{dueAt, moment}}",
    vote: "Vote on the claim for “{{item}}”",
    decide: "Decide the claim for “{{item}}”",
    answer: "Answer the jury about “{{item}}”",
    pay: "Pay your premium of {{amount, money}}",
    retry_payment: "Try paying {{amount, money}} again",
    retry_transfer: "{{amount, money}} did not reach you. Try the transfer again",
    renew: "Renew your cover for {{amount, money}}",
  },
};
