/** The first letters of a name's first and last word. Marks, digits and emoji are passed over. */
export function initials(name: string) {
  const [first = "", ...others] = name.split(/\s+/).flatMap((word) => /\p{L}/u.exec(word) ?? []);
  return (first + (others.at(-1) ?? "")).toUpperCase();
}
