// Draws every icon file from the logo. Run it after changing the logo: npx tsx dev/renderIcons.ts
import { fileURLToPath } from "node:url";
import sharp from "sharp";
import { logo } from "../frontend/src/shared/theme/logo";

interface IconFile {
  path: string;
  pixels: number;
  /** Stores and launchers cut their own shape out of a square, or bring their own ground. */
  ground: "rounded" | "square" | "none";
  /** Below 1 where a launcher may crop to a circle. */
  scale?: number;
}

const ICON_FILES: IconFile[] = [
  { path: "assets/icon.png", pixels: 1024, ground: "square" },
  { path: "assets/adaptive-icon.png", pixels: 1024, ground: "none", scale: 0.68 },
  { path: "assets/splash-icon.png", pixels: 512, ground: "rounded" },
  { path: "assets/favicon.png", pixels: 48, ground: "rounded" },
  { path: "public/icons/icon-192.png", pixels: 192, ground: "rounded" },
  { path: "public/icons/icon-512.png", pixels: 512, ground: "rounded" },
  { path: "public/icons/maskable-512.png", pixels: 512, ground: "square", scale: 0.85 },
  { path: "public/icons/mail-logo.png", pixels: 96, ground: "rounded" },
];

function drawing({ pixels, ground, scale = 1 }: IconFile) {
  const { size } = logo;
  const margin = (size * (1 - scale)) / 2;
  const fill = ground === "none" ? "none" : logo.ground;
  const corner = ground === "rounded" ? logo.corner : 0;
  const shapes = logo.shapes.map((shape) => `<path d="${shape.path}" fill="${shape.fill}"/>`);
  return `<svg width="${pixels}" height="${pixels}" viewBox="0 0 ${size} ${size}">
    <rect width="${size}" height="${size}" rx="${corner}" fill="${fill}"/>
    <g transform="translate(${margin} ${margin}) scale(${scale})">${shapes.join("")}</g>
  </svg>`;
}

for (const icon of ICON_FILES) {
  const picture = sharp(Buffer.from(drawing(icon)));
  // The App Store refuses an icon that has an alpha channel.
  if (icon.ground === "square") picture.removeAlpha();
  await picture.png().toFile(fileURLToPath(new URL(`../frontend/${icon.path}`, import.meta.url)));
}
