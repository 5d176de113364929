import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components';
import type { Volume } from '../../../domain/volume';
import { useFormat } from '../../../i18n/format';
import type { Tone } from '../../../theme';

interface VolumeCaptionProps {
  volume: Volume;
  color?: Tone;
}

/** The workout count and time that go under a distance. */
export function VolumeCaption({
  volume,
  color = 'textSecondary',
}: VolumeCaptionProps): ReactElement {
  const { t } = useTranslation();
  const { formatLongDuration } = useFormat();
  const workouts = t('progress.workoutCount', { count: volume.workoutCount });
  return (
    <AppText variant="caption" color={color}>
      {`${workouts} · ${formatLongDuration(volume.timeTenths)}`}
    </AppText>
  );
}
