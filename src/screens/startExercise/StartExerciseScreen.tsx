export function StartExerciseScreen(): null {
  return null;
}
