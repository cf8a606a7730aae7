export * from "./renewal";
