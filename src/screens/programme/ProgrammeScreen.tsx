export function ProgrammeScreen(): null {
  return null;
}
