export function KidsScreen(): null {
  return null;
}
