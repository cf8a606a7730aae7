export * from "./calendar";
export * from "./periods";
export * from "./powers";
export * from "./renewal";
export * from "./status";
