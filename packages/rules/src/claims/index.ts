export * from "./deadlines";
export * from "./filing";
export * from "./jury";
export * from "./payouts";
