export const poolSettings = {
  title: "Pool settings",
  about: "About the pool",
  running: "Running the pool",
  membership: "Your membership",
  save: "Save",
  saved: "Changes saved",
  details: "Name and description",
  terms: {
    title: "Cover terms",
    open: "You can change them until someone else pays.",
  },
  start: {
    action: "Start now",
    hint: "Begin cover without waiting for the target",
    title: "Start the pool now?",
    consequence:
      "Cover begins now, with {{fundBalance, money}} in the fund, and runs until {{endAt, day}}. Nobody else can join, and nobody can leave.",
    unpaid_one:
      "{{count, number}} member has not paid yet, and drops out unless they do by {{payBy, day}}.",
    unpaid_other:
      "{{count, number}} members have not paid yet, and drop out unless they do by {{payBy, day}}.",
    confirm: "Start the pool",
    done: "Cover has started",
  },
  cancel: {
    action: "Cancel the pool",
    hint: "Every premium is refunded in full",
    title: "Cancel the pool?",
    refunds_zero: "Nobody has paid yet, so no money moves.",
    refunds_one: "{{refundTotal, money}} goes back to the one member who has paid.",
    refunds_other:
      "{{refundTotal, money}} goes back to the {{count, number}} members who have paid.",
    consequence: "Cover never starts, and all members are told. This cannot be undone.",
    confirm: "Cancel and refund",
    keep: "Keep the pool",
    done: "The pool is cancelled",
  },
  endEarly: {
    action: "End early",
    hint: "With {{days}} days’ notice, while there are no claims",
    title: "End the pool early?",
    consequence:
      "Everyone’s cover ends on {{endAt, day}}. From {{refundsFrom, day}} the fund goes back to the members: {{surplus, money}}, unless a claim is paid first.\n\nAll members are told. This cannot be undone.",
    confirm: "End the pool",
    done: "Cover ends on {{endAt, day}}",
  },
  handOver: {
    action: "Hand over",
    hint: "Pass your role on to another member",
    title: "Choose the new organizer",
    joined: "Joined {{when, moment}}",
    nobody: "Nobody else has paid yet. The role can go only to a member who has.",
  },
  renewal: {
    action: "Renew the pool",
    hint: "Offer every member the next period",
    opensOn: "You can renew from {{when, day}}.",
    open: "Open the next period",
    premium: "Premium for {{coverCap, money}}",
    previousPremium: "Premium until now",
    minimum: "Members needed",
    target: "Target",
    start: "Starts",
    onceFull: "Once enough have paid",
    payBy: "Members pay by",
    invited_zero: "You get a new pool with the same settings, at today’s rates.",
    invited_one:
      "You and {{count, number}} other member are offered a new pool with the same settings, at today’s rates.",
    invited_other:
      "You and {{count, number}} other members are offered a new pool with the same settings, at today’s rates.",
    noCharge: "Items are carried over. Nobody is charged until they confirm.",
    confirm: "Renew and invite everyone",
    done: "The next period is open",
  },
  leavingClosed:
    "The pool has started, so premiums stay in the fund. Your membership ends by itself, and what is left goes back to those who paid.",
};
