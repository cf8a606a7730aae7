export * from "./endpoints";
export * from "./schemas";
export * from "./wording";
