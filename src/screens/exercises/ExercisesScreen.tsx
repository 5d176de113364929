export function ExercisesScreen(): null {
  return null;
}
