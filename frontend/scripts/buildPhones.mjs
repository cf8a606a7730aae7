import { expoExport } from "./expo.mjs";

// The store build compiles the bytecode. Hermes's compiler does not run on Arm Linux.
expoExport("-p", "android", "-p", "ios", "--no-bytecode", "--output-dir", "dist-native");
