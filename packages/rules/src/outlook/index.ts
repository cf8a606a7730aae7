export { forPayerOf } from "./projection";
export { lossChance } from "./risks";
export * from "./standing";
export * from "./start";
