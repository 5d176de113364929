export function useWorkoutNavigation(): void {}
