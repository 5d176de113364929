export function LiveScreen(): null {
  return null;
}
