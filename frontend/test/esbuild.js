const { transformSync } = require("esbuild");

/** A Jest transformer for libraries, which need none of Babel's plugins. */
module.exports = {
  process: (source, file) =>
    transformSync(source, {
      loader: /\.(tsx?)$/.exec(file)?.[1] ?? "jsx",
      format: "cjs",
      jsx: "automatic",
      supported: { "dynamic-import": false },
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    }),
};
