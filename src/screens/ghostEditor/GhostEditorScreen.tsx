export function GhostEditorScreen(): null {
  return null;
}
