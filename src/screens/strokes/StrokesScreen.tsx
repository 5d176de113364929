export function StrokesScreen(): null {
  return null;
}
