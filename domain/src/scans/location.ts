/** Rounds to 2 decimals, about 1 km. The browser rounds before sending, and the server again. */
export function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(2));
}
