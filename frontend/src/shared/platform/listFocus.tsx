// A phone moves the focus by where things are on the screen, so its lists need no help.

export { Fragment as FocusRow } from "react";

export const tabsInOrder = {};
