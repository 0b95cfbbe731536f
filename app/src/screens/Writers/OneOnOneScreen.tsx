export function OneOnOneScreen(): null {
  return null;
}
