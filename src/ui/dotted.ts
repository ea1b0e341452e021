/** Joins the parts that are there: "Follow Me · 0.8 nm away". */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}
