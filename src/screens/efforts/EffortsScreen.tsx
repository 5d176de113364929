export function EffortsScreen(): null {
  return null;
}
