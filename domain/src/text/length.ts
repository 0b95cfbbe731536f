/** Counts code points, so that an emoji is one character on the phone and on the server. */
export function lengthOf(text: string): number {
  return Array.from(text).length;
}

/** Shortens to `max` code points, the ellipsis included. */
export function clip(text: string, max: number): string {
  const points = Array.from(text);
  return points.length <= max
    ? text
    : `${points
        .slice(0, max - 1)
        .join('')
        .trimEnd()}…`;
}
