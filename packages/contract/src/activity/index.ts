export * from "./endpoints";
export * from "./eventTable";
export * from "./schemas";
export * from "./sentence";
export type { EventMail } from "./eventType";
