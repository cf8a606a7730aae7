import { relative } from "node:path";
import { Router } from "express";
import precompressedFiles from "express-static-gzip";

// Expo puts a hash of the content into these files' names.
const HASHED = /^[\\/]?(_expo|assets)[\\/]/;
const FILE_NAME = /\.\w+$/;

/** The exported web app. Any other path is one of its screens, so a link survives a reload. */
export function webApp(directory: string) {
  const cachingOf = (file: string) =>
    HASHED.test(relative(directory, file)) ? "public, max-age=31536000, immutable" : "no-cache";

  return Router()
    .use(
      precompressedFiles(directory, {
        enableBrotli: true,
        orderPreference: ["br"],
        serveStatic: {
          setHeaders: (response, file) => response.setHeader("Cache-Control", cachingOf(file)),
        },
      }),
    )
    .get("/{*screen}", (request, response, next) => {
      // A script of an older version must fail to load, not turn into a page.
      if (FILE_NAME.test(request.path)) return next();
      response.set("Cache-Control", "no-cache").sendFile("index.html", { root: directory });
    });
}
