import Ghost from 'lucide-react-native/icons/ghost';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, NumberText } from '../../components';
import { getGhostOutcome } from '../../domain/ghostOutcome';
import type { GhostTarget, Workout } from '../../domain/workout';
import { useFormat } from '../../i18n/format';

interface GhostOutcomeCardProps {
  workout: Workout;
  ghost: GhostTarget;
}

const RESULT_TONES = {
  won: 'success',
  tied: 'success',
  lost: 'danger',
  unfinished: 'textSecondary',
} as const;

export function GhostOutcomeCard({ workout, ghost }: GhostOutcomeCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatSignedNumber } = useFormat();
  const outcome = getGhostOutcome(workout, ghost);
  const tone = RESULT_TONES[outcome.result];
  return (
    <Banner
      tone={tone}
      icon={Ghost}
      title={t(`summary.ghost.${outcome.result}`)}
      message={t('summary.ghost.target', {
        distance: formatDistance(ghost.distanceM),
        time: formatDuration(ghost.targetTimeTenths),
      })}
      trailing={
        outcome.result !== 'unfinished' && (
          <NumberText
            value={formatSignedNumber(outcome.marginTenths / 10, 1)}
            unit={t('common.units.s')}
            size={30}
            color={tone}
          />
        )
      }
    />
  );
}
