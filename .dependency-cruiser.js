const forbid = (name, from, to) => ({ name, severity: "error", from, to });

/** Each layer may import only the ones after it. */
const layered = (root, layers) =>
  layers
    .slice(1)
    .map((layer, index) =>
      forbid(
        `${root.split("/")[0]}-${layer}-looks-down`,
        { path: `^${root}/${layer}/` },
        { path: `^${root}/(${layers.slice(0, index + 1).join("|")})/` },
      ),
    );

export default {
  forbidden: [
    forbid("no-cycles", {}, { circular: true }),
    {
      ...forbid(
        "no-cycles-between-subjects",
        { path: "^(backend|frontend)/src/features/[^/]+$" },
        { circular: true },
      ),
      scope: "folder",
    },
    ...layered("frontend/src", ["application", "screens", "features", "shared"]),
    ...layered("backend/src", ["features", "shared"]),
    ...layered("packages", ["contract", "rules"]),
    forbid(
      "composition-root-is-on-top",
      { path: "^backend/src/.+/" },
      { path: "^backend/src/[^/]+$" },
    ),
    forbid(
      "app-and-server-stay-apart",
      { path: "^(backend|frontend|packages)/" },
      { path: "^(backend|frontend)/", pathNot: "^$1/" },
    ),
    forbid("only-tests-import-dev", { pathNot: "^(dev|test)/" }, { path: "^dev/" }),
    forbid(
      "only-tests-import-tests",
      { pathNot: "^(frontend/)?test/" },
      { path: "^(frontend/)?test/" },
    ),
    forbid(
      "routes-are-entry-points",
      { path: "^backend/src/features/" },
      { path: "^backend/src/features/.+/routes\\.ts$" },
    ),
    forbid(
      "routes-hold-no-sql",
      { path: "^backend/src/features/.+/routes\\.ts$" },
      { path: "^backend/src/shared/database/" },
    ),
    forbid("rules-do-no-io", { path: "^packages/" }, { dependencyTypes: ["core"] }),
  ],
  options: {
    doNotFollow: { path: "node_modules" },
    // A test may import from any layer.
    exclude: { path: ["node_modules", "\\.test\\.tsx?$"] },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ["exports"], conditionNames: ["import", "default"] },
  },
};
