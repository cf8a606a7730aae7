export * from "./money";
export * from "./actuary";
export * from "./lifecycle";
export * from "./claims";
export * from "./outlook";
export * from "./invites";
