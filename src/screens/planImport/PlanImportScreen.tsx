export function PlanImportScreen(): null {
  return null;
}
