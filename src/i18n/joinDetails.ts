/** Joins the non-null parts of a subtitle, as in "Running · 18:00 · 2.2 km". */
export function joinDetails(...parts: (string | null)[]): string {
  return parts.filter((part) => part !== null).join(' · ');
}
