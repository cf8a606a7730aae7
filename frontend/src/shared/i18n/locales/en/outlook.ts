export const outlook = {
  title: "Outlook",
  titleAtStart: "Outlook with {{size, number}} members",
  verdict: {
    years: "In {{odds}} years like this, every claim is paid in full.",
    periods: "In {{odds}} periods like this, every claim is paid in full.",
  },
  odds: {
    about: "about {{cases}} of 100",
    above: "more than {{cases}} of 100",
    below: "fewer than {{cases}} of 100",
  },
  bySize: {
    members: "{{size, number}} members",
    description:
      "Chart of the chance that every claim is paid in full, from {{smallest, number}} to {{largest, number}} members. Its main figures follow.",
    caption:
      "That chance for each size of pool; the dot is {{size, number}} members. It jumps whenever the fund can pay for one more loss, and slips a little in between.",
  },
  bands: {
    question: "How much of today’s fund will claims still take?",
    upTo: { quarter: "0–¼", half: "¼–½", threeQuarters: "½–¾", whole: "¾–all", beyond: "More" },
    cases: { about: "{{cases}}%", above: ">{{cases}}%", below: "<{{cases}}%" },
    description: "Chart of how much of the fund claims may still take. {{figures}}.",
    caption: "Each column shows how likely that share is. In the last one, the fund runs short.",
  },
  surplus: "Surplus at this size",
  refund: {
    likely: "Your likely refund",
    mostly: "Usual range",
    range: "{{low, money}} to {{high, money}}",
  },
  assumptions: {
    title: "What this assumes",
    lossRate:
      "{{lossRate, percent}} of such items are lost in a year. That is an estimate, and your club may differ.",
    totalLoss:
      "Every loss is counted as total, and costs {{payoutPercent}}% of the item’s remaining cover. Repairs cost less, which works in your favour.",
    atStart:
      "Each member still to pay brings one item, worth the average of those paid for so far, or the cover cap if there are none.",
    running:
      "Only the time still to run counts. Undecided claims count as approved; losses that nobody has reported yet do not count.",
    surplus:
      "The surplus is an average of all outcomes. The likely refund is the middle one, and 8 in 10 fall within the usual range.",
    independence:
      "Losses are taken to strike one at a time. One event that hits many members, such as a break-in at the clubhouse, is not in these figures and could empty the fund.",
  },
};
