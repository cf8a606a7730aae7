export * from "./cover";
export * from "./endpoints";
export * from "./errors";
export * from "./schemas";
export * from "./terms";
