export function NewGroupScreen(): null {
  return null;
}
