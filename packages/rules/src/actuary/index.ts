export * from "./cover";
export * from "./pricing";
export * from "./rates";
export * from "./terms";
