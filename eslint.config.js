import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import tseslint from "typescript-eslint";

export default defineConfig(
  globalIgnores(["**/dist/", "**/dist-native/", "**/.expo/", ".data/", "test-results/"]),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["{packages/*,backend,frontend}/src/**/*.{ts,tsx}", "dev/**/*.ts"],
    ignores: ["**/*.test.{ts,tsx}"],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-unnecessary-condition": [
        "error",
        { allowConstantLoopConditions: true },
      ],
    },
  },
  { files: ["frontend/src/**/*.{ts,tsx}"], extends: [reactHooks.configs.flat.recommended] },
  {
    // Metro, Babel and Jest load these as CommonJS, and Jest's mock factories cannot import.
    files: ["frontend/*.js", "frontend/test/**", "frontend/**/*.test.tsx"],
    languageOptions: { globals: globals.jest },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["packages/rules/src/**/*.ts"],
    rules: {
      "no-restricted-properties": [
        "error",
        { object: "Date", property: "now", message: "Rules are handed the time." },
        { object: "Math", property: "random", message: "Rules are handed their randomness." },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: "NewExpression[callee.name='Date'][arguments.length=0]",
          message: "Rules are handed the time.",
        },
      ],
    },
  },
);
