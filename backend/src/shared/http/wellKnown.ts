import { basename } from "node:path";
import express from "express";

/** The operator's files by which phones learn that this server's links belong to their app. */
export const wellKnownFiles = (directory: string) =>
  express.static(directory, {
    setHeaders(response, file) {
      // Apple wants JSON under a name that has no extension.
      if (basename(file) === "apple-app-site-association") response.type("json");
    },
  });
