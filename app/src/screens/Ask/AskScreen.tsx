export function AskScreen(): null {
  return null;
}
