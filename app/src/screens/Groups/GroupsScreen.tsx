export function GroupsScreen(): null {
  return null;
}
