export const shell = {
  appName: "Rainpot",
  pageTitle: "{{title}} · Rainpot",
  back: "Back",
  openMenu: "Open menu",
  openMenuWithNews: "Open menu, {{count}} new",
  closeMenu: "Close menu",
  menu: {
    MyPools: "My Pools",
    JuryDuty: "Jury Duty",
    Activity: "Activity",
    MyMoney: "My money",
    Profile: "Profile",
    HowItWorks: "How it works",
    withCount: "{{name}}, {{count}} new",
  },
  poolTabs: { pool: "Pool", Overview: "Overview", Members: "Members", Discussion: "Discussion" },
  connection: {
    offline: "You are offline. You can read what is saved, but not change anything.",
    noReply: "The server did not answer. Check your connection and try again.",
  },
  update: { ready: "A new version of Rainpot is ready.", apply: "Update", later: "Later" },
  notFound: {
    title: "Page not found",
    text: "The link may be incomplete or out of date.",
    home: "Go to My Pools",
  },
  crash: {
    title: "Something went wrong",
    text: "Rainpot could not show this screen. Your pools and your money are not affected.",
    restart: "Back to the start",
  },
  legal: { imprint: "Legal notice", privacy: "Privacy", terms: "Terms of use" },
};
