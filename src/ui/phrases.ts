/** Joins the parts that are there: "Follow Me · 0.8 nm away". */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** Lets a line break only after a comma, so that no figure is parted from its unit. */
export function unbroken(text: string): string {
  return text.replace(/([^,]) /g, "$1\u00A0");
}
