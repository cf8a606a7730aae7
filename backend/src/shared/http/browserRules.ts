import cors from "cors";
import { compact } from "es-toolkit";
import helmet from "helmet";
import type { Settings } from "../settings";

const PREFLIGHT_CACHE_SECONDS = 7200;

function securityHeaders({ publicUrl, sentryDsn }: Settings) {
  const socketUrl = publicUrl.replace(/^http/, "ws");
  const crashReports = sentryDsn && new URL(sentryDsn).origin;
  return helmet({
    contentSecurityPolicy: {
      directives: {
        // React Native writes its styles at run time, and a picked photo is a blob or data URL.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "blob:", "data:", publicUrl],
        connectSrc: compact(["'self'", "blob:", "data:", socketUrl, crashReports]),
        fontSrc: ["'self'", "data:"],
        upgradeInsecureRequests: null,
      },
    },
    // The app may live at another origin, and a photo's link is its own permission.
    crossOriginResourcePolicy: { policy: "cross-origin" },
    strictTransportSecurity: publicUrl.startsWith("https:") && { includeSubDomains: false },
  });
}

/** Security headers, and CORS where the web app is served from another origin than the API. */
export function browserRules(settings: Settings) {
  const { origin } = new URL(settings.appUrl);
  return compact([
    securityHeaders(settings),
    origin !== settings.publicUrl &&
      cors({
        origin: [origin],
        credentials: true,
        exposedHeaders: ["Content-Disposition", "Retry-After"],
        maxAge: PREFLIGHT_CACHE_SECONDS,
      }),
  ]);
}
