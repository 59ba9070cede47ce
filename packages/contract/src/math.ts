export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function interpolateValue(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}
