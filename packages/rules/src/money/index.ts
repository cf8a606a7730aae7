export * from "./arithmetic";
export * from "./currencies";
export { editableAmount, formatMoney, plainAmount } from "./format";
export * from "./parseAmount";
