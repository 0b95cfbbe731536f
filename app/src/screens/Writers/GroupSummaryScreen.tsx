export function GroupSummaryScreen(): null {
  return null;
}
