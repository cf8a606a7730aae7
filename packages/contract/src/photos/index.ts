export * from "./endpoints";
export * from "./errors";
export * from "./links";
export * from "./schemas";
