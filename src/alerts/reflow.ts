/**
 * Bulletins come wrapped for a teletype. This joins their lines again, into paragraphs that end at
 * a blank line or a bullet, and writes "* WHAT...Gales" as "WHAT: Gales".
 */
export function reflow(bulletin: string): string[] {
  return bulletin
    .split(/\n\s*\n|\n(?=\s*[*-] )/)
    .map((paragraph) =>
      paragraph
        .replace(/\s+/g, " ")
        .trim()
        .replace(/^\* /, "")
        .replace(/^([A-Z][A-Z /]{2,24})\.\.\.(?=.)/, "$1: "),
    )
    .filter((paragraph) => paragraph !== "");
}
