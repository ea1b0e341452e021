export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  // Adding zero turns −0 into 0.
  return Math.round(value * scale) / scale + 0;
}

export function clamp(value: number, lowest: number, highest: number): number {
  return Math.min(Math.max(value, lowest), highest);
}
