export function WeekScreen(): null {
  return null;
}
