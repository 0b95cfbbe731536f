export function GroupScreen(): null {
  return null;
}
