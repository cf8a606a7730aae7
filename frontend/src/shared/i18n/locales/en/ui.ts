export const ui = {
  cancel: "Cancel",
  checkFields_one: "Check the field marked above.",
  checkFields_other: "Check the {{count}} fields marked above.",
  choose: "Choose",
  clear: "Clear",
  close: "Close",
  loading: "Loading",
  loadFailed: "This could not be loaded",
  noMatch: "Nothing matches your search.",
  readAs: "Read as {{amount, money}}",
  retry: "Try again",
  search: "Search",
  partMissing: "This part could not be loaded. Open it again once you are online.",
  showMore: "Show more",
  useDay: "Use {{day, day}}",
  calendar: { name: "Calendar", keys: "Arrow keys choose the day, Page Up and Down the month." },
  denied: {
    title: "Access denied",
    message:
      "You do not have access to this page. To join a pool, ask its organizer for an invite.",
  },
  notSaved: {
    title: "No connection",
    message: "This page is not saved on your device yet. It loads once you are back online.",
  },
  leave: {
    title: "Discard your changes?",
    message: "What you entered here has not been saved.",
    discard: "Discard",
    stay: "Keep editing",
  },
  secret: { show: "Show characters", hide: "Hide characters" },
};
