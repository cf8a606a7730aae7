export * from "./calendar";
export * from "./periods";
export * from "./status";
