export function HeartRateSettingsScreen(): null {
  return null;
}
