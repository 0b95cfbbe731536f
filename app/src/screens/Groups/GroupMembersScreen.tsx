export function GroupMembersScreen(): null {
  return null;
}
