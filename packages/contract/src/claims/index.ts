export * from "./caseFile";
export * from "./endpoints";
export * from "./errors";
export * from "./options";
export * from "./requests";
export * from "./schemas";
