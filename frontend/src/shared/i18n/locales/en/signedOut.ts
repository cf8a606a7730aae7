export { auth } from "./auth";
export { shell } from "./shell";
export { ui } from "./ui";
