interface WorkoutExportSheetProps {
  workoutId: string;
  isVisible: boolean;
  onClose(): void;
}

export function WorkoutExportSheet(_props: WorkoutExportSheetProps): null {
  return null;
}
