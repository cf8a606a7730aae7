export const profile = {
  title: "Profile",
  version: "Rainpot {{version}}",
  details: {
    title: "About you",
    saveName: "Save name",
    nameSaved: "Your name has been saved.",
    verified: "Verified",
    unverified: "Not verified yet",
  },
  settings: {
    title: "Settings",
    language: "Language",
    theme: "Theme",
    device: "Same as device",
    light: "Light",
    dark: "Dark",
    optionalMail: "Pool news by e-mail",
    optionalMailHint: "Mail about your money or your jury duty is always sent.",
  },
  account: {
    title: "Account",
    signOut: "Sign out",
    everywhere: "Sign out everywhere",
    everywhereQuestion: "Sign out everywhere?",
    everywhereConsequence:
      "Every phone and browser will need your password again, this one included.",
  },
  verify: {
    title: "Verify e-mail",
    ask: "Enter the code that we mailed to {{email}}. Then we know that jury calls and refund notices reach you.",
    submit: "Verify",
    again: "Send a new code",
    sent: "A new code is on its way.",
    doneTitle: "Your address is verified",
    done: "Rainpot’s mail goes to {{email}}.",
    carryOn: "Continue",
  },
  password: {
    title: "Change password",
    explanation: "You stay signed in here. Your other phones and browsers are signed out.",
    current: "Current password",
    changed: "Your password has been changed.",
  },
  deletion: {
    title: "Delete account",
    consequence:
      "Your name, e-mail address, posts and photos are removed for good. Your pools keep their figures, under “Former member”.",
    free: "Your account can be deleted",
    question: "Delete your account?",
    final: "This cannot be undone.",
    confirm: "Delete for good",
    blockedTitle: "Your account cannot be deleted yet",
    blocked: "Other members or your own money still depend on it. These must be settled first:",
    blockers: {
      organizing: "You organize this pool. Hand the role over or end the pool.",
      open_claim: "Your claim is open. Withdraw it or wait for the decision.",
      pending_vote: "A claim is waiting for your vote. Vote or stand aside.",
      paid_cover:
        "Your premium is in this pool’s fund. Leave while it is forming, or wait until it closes.",
      money_in_transit: "A payment to or from you has not arrived yet.",
    },
  },
};
