export { convolve } from "./convolution";
export { projectRefund } from "./projection";
export { lossChance } from "./risks";
export * from "./standing";
export * from "./start";
