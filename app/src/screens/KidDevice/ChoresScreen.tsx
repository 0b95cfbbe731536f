export function ChoresScreen(): null {
  return null;
}
