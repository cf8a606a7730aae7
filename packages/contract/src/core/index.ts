export * from "./endpoint";
export * from "./errors";
export * from "./fieldProblems";
export * from "./messages";
export * from "./values";
