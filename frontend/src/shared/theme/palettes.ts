export type Scheme = "light" | "dark";

const light = {
  page: "#F3F6FB",
  card: "#FFFFFF",
  text: "#16202B",
  muted: "#4A5666",
  outline: "#758194",
  rule: "#DCE3ED",
  onTone: "#FFFFFF",
  tones: {
    neutral: { main: "#4A5666", container: "#E7ECF4", onContainer: "#2C3745" },
    primary: { main: "#1B5A9B", container: "#D5E5FB", onContainer: "#0B3561" },
    accent: { main: "#8F4C00", container: "#FFE3C7", onContainer: "#573000" },
    positive: { main: "#1A6B3A", container: "#D3F0DB", onContainer: "#0C4523" },
    negative: { main: "#B0261E", container: "#FDE0DC", onContainer: "#74140F" },
  },
};

const dark: typeof light = {
  page: "#0E141B",
  card: "#19222D",
  text: "#E1E7F0",
  muted: "#AFBACA",
  outline: "#7D8A9C",
  rule: "#2B3745",
  onTone: "#0E141B",
  tones: {
    neutral: { main: "#AFBACA", container: "#283442", onContainer: "#D3DBE7" },
    primary: { main: "#A3C9FF", container: "#16426F", onContainer: "#D5E5FB" },
    accent: { main: "#FFB874", container: "#573000", onContainer: "#FFE3C7" },
    positive: { main: "#8BD6A0", container: "#15422A", onContainer: "#C4EFD0" },
    negative: { main: "#FFB0A6", container: "#621C17", onContainer: "#FFDAD5" },
  },
};

export const palettes = { light, dark };
