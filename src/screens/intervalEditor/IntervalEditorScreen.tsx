export function IntervalEditorScreen(): null {
  return null;
}
