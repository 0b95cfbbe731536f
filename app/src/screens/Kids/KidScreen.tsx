export function KidScreen(): null {
  return null;
}
