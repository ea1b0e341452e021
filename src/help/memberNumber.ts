/** A long run of digits is easier to read out in fours. Anything else stays as it was typed. */
export function groupedMemberNumber(typed: string): string {
  const number = typed.trim();
  return /^\d{7,}$/.test(number) ? number.replace(/\d{4}(?=\d)/g, "$& ") : number;
}
