export function PasteNotesScreen(): null {
  return null;
}
