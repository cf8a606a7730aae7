export const pools = {
  titles: { create: "Create Pool", join: "Join Pool", summary: "Pool Close Summary" },
  status: {
    forming: "Forming",
    active: "Active",
    closing: "Closing",
    closed: "Closed",
    cancelled: "Cancelled",
  },
  category: {
    electronics: "Electronics",
    eyewear: "Eyewear",
    instruments: "Musical instruments",
    bicycles: "Bicycles",
    jewellery: "Jewellery",
    other: "Other",
  },
  months: "{{months}} months",
  progress: {
    toMinimum: "{{paidMembers, number}} of {{minMembers, number}} members paid",
    aboveMinimum: "{{paidMembers, number}} members paid · minimum {{minMembers, number}}",
    toTarget:
      "{{paidMembers, number}} of {{targetMembers, number}} members paid · minimum {{minMembers, number}}",
  },
  figures: {
    fund: "Fund",
    emptied: "Everything has been paid out or refunded.",
    premiums: "Total premiums",
    payouts: "Payouts",
    reserved: "Reserved for open claims",
    projectedSurplus: "Projected surplus",
    surplusAtStart: "Projected surplus with {{size, number}} members",
    surplus: "Surplus",
    refund: "Your refund",
  },
  fields: {
    name: "Pool name",
    description: "Description (optional)",
    category: "Category",
    coverCap: "Cover cap per item",
    coverCapHint: "The highest value a member may declare, from {{min, money}} to {{max, money}}",
    period: "Period",
    currency: "Currency",
    target: "Target number of members (optional)",
    targetHint:
      "Without one, joining closes once {{minMembers, number}} members have paid. A higher target makes room for your whole club.",
    membersMayInvite: "Members may invite",
    membersMayInviteHint: "Otherwise only the organizer can.",
  },
  list: {
    create: "Create pool",
    enterCode: "Enter invite code",
    emptyTitle: "No pools yet",
    emptyMessage: "Start a pool for your club, or join one with the code that you were sent.",
    joinBy: "Joining closes by {{formingDeadline, day}}",
    runsUntil: "Runs until {{endAt, day}}",
    ended: "Ended on {{endAt, day}}",
    neverStarted: "Never started",
    finished: "Finished pools ({{number, number}})",
  },
  quoteFailed: "The premium could not be worked out",
  quoteOffline: "The premium shows once you are back online.",
  create: {
    needsCap: "Enter a cover cap to see the premium and how many members you need.",
    premiumFor: "Premium for an item worth {{declaredValue, money}}",
    paidOnce: "Paid once, for {{periodMonths}} months",
    rate: "Premium rate",
    minMembers: "Minimum members",
    more: "Terms and invites",
    termsIntro:
      "We have suggested terms for this category. You can change them until someone else has paid.",
    promise:
      "Creating a pool is free. If too few members pay within {{days}} days, everyone is refunded in full.",
  },
  join: {
    ask: "Were you invited?",
    askDetail: "Enter your code or paste the invite link. You see the pool before you join.",
    code: "Invite code",
    find: "Show pool",
    refused: "This invite does not work",
    anotherCode: "Enter another code",
    start:
      "Cover has not begun yet. It starts by {{formingDeadline, day}} if at least {{minMembers, number}} members pay. Otherwise you get your premium back in full.",
    action: "Join pool",
  },
  about: { title: "About the pool", organizer: "Organizer" },
  period: {
    title: "Members and dates",
    undated: "Members",
    deadline: "Joining closes by",
    earliestStart: "Starts no earlier than",
    start: "Start of cover",
    end: "End of cover",
    earlyEnd: "End of cover (brought forward)",
    filing: "Last day for claims",
  },
  standing: {
    noItem: {
      title: "Add an item to get cover",
      detail: "You count toward the minimum once you have paid for one.",
    },
    organizerNoItem: {
      title: "Your pool is ready for its members",
      detail: "Add an item of your own so that you count too, then invite your club.",
    },
    lateNoItem: {
      title: "The pool has started, and you have no cover yet",
      detail: "An item added now is covered from {{waitingDays}} days after you pay.",
    },
    tooLate: {
      title: "You have no cover in this pool",
      detail: "The pool ends before the cover for a new item would begin.",
    },
    due: {
      title: "You have {{amount, money}} to pay",
      detail_one: "The premium for {{name}} is not paid yet.",
      detail_other: "The premiums for {{count}} items are not paid yet.",
    },
    renewalDue: {
      title: "Renew your cover for {{amount, money}}",
      detail: "Check your items first. Nothing is charged until you confirm.",
    },
    pending: {
      title: "Your payment of {{amount, money}} is pending",
      detail: "It counts once the payment provider confirms it, which may need your approval.",
    },
    failed: {
      title: "Your payment of {{amount, money}} failed",
      detail: "Nothing was charged. Until it goes through, you do not count as a paid member.",
    },
    gathering: {
      title: "You are paid up",
      detail_one:
        "Cover starts when one more member has paid. If too few pay by {{date, day}}, you get your premium back.",
      detail_other:
        "Cover starts when {{count, number}} more members have paid. If too few pay by {{date, day}}, you get your premium back.",
    },
    gatheringMinimum: {
      title: "You are paid up",
      detail_one:
        "The pool needs one more paid member to reach its minimum. If too few pay by {{date, day}}, you get your premium back.",
      detail_other:
        "The pool needs {{count, number}} more paid members to reach its minimum. If too few pay by {{date, day}}, you get your premium back.",
    },
    minimumReached: {
      title: "Your cover starts by {{date, day}}",
      detail: "The pool has its minimum, and is waiting for the rest of the club.",
    },
    renewed: {
      title: "Your cover starts on {{date, day}}",
      detail: "It follows the current period without a gap.",
    },
    waiting: {
      title: "Your cover starts on {{date, day}}",
      detail: "An item paid for after the pool started waits {{waitingDays}} days.",
    },
    covered: {
      title_one: "{{name}} is covered until {{date, day}}",
      title_other: "{{count}} of your items are covered until {{date, day}}",
      detail: "Lost, stolen or damaged? A jury of members decides your claim.",
    },
    claimOpen: {
      title_one: "Your claim for {{name}} is being decided",
      title_other: "{{count}} of your claims are being decided",
      detail: "We will tell you as soon as there is a question or a decision.",
    },
    usedUp: {
      title_one: "The cover for {{name}} is used up",
      title_other: "The cover for your items is used up",
      detail:
        "Approved claims have reached the declared value. You still share in what is left at the end.",
    },
    filing: {
      title: "This pool’s cover has ended",
      detail:
        "Claims from the period can be filed until {{date, day}}. Then what is left is refunded.",
    },
    settling: {
      title: "The last claims are being decided",
      detail: "After that the pool closes, and what is left is refunded.",
    },
    closed: {
      title: "This pool has closed",
      detail: "Every claim is settled. There is no refund for you.",
    },
    closedWithRefund: {
      title: "You get {{amount, money}} back",
      detail: "The pool has closed, and this is your share of what was left.",
    },
    cancelled: {
      title: "This pool was cancelled",
      detail: "It never started, and you owe nothing.",
    },
    cancelledWithRefund: {
      title: "Your {{amount, money}} is refunded in full",
      detail: "The pool was cancelled before it started.",
    },
  },
  payBy: "Pay by {{date, day}} to stay in the pool.",
  toPool: "Back to the pool",
  go: {
    addItem: "Add item",
    pay: "Review and pay",
    renew: "Review and renew",
    payment: "View payment",
    retry: "Retry payment",
    invite: "Invite members",
    start: "Start the pool early",
    fileClaim: "File claim",
    items: "My items",
    claims: "Claims",
    books: "Books",
    summary: "View the summary",
    settings: "Pool settings",
  },
  renewal: {
    offer: "Cover your club for another period, with the same members and settings.",
    secondTry: "You can try again with the same members and settings.",
    exists: "This pool has been renewed for another period.",
  },
  summary: {
    unfinished: "This pool has not closed yet",
    unfinishedDetail:
      "Your refund is worked out once the period is over and every claim is settled.",
    soFar: "Surplus so far",
    yourPart: "Your part",
    premiumPaid: "You paid",
    share: "Your share of all premiums",
    transfer: { pending: "On its way", paid: "Sent to your account", failed: "Transfer failed" },
    retry: "Have it sent again",
  },
};
