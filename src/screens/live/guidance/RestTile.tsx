import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, NumberText } from '../../../components';
import { useFormat } from '../../../i18n/format';
import { getTintedSurface, spacing, useTheme, useWindowClass } from '../../../theme';
import { TileCard } from '../tiles/TileCard';
import type { TileProps } from '../tiles/TileSurface';
import { TileText } from '../tiles/TileText';
import { TileValue } from '../tiles/TileValue';
import { useQuantities } from '../tiles/useReading';
import { useDisplay } from '../useDisplay';
import { useLiveSelector } from '../useLiveSelector';

const FOOTER_HEIGHT = 50;
const RESULT_FONT_SIZE = 26;
const VERDICTS = {
  met: { icon: Check, color: 'success', labelKey: 'common.table.targetMet' },
  missed: { icon: X, color: 'danger', labelKey: 'common.table.targetMissed' },
} as const;

/** Replaces the main tile during a rest: the countdown, the last result and the next target. */
export function RestTile(tileProps: TileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { textScale } = useDisplay();
  const { isNarrow } = useWindowClass();
  const format = useFormat();
  const { countdown, pace } = useQuantities();
  const rest = useLiveSelector(({ guidance, machineType }) => {
    const { timeTenths = 0, distanceM = 0, isTargetMet = null } = guidance?.lastResult ?? {};
    const nextTargetTenths = guidance?.nextStep?.targetPace500Tenths ?? null;
    return {
      remaining: countdown.formatValue(guidance?.restRemainingTenths ?? null).text,
      lastPace: format.formatAveragePace(timeTenths, distanceM, machineType),
      isTargetMet,
      nextTarget: nextTargetTenths === null ? null : pace.formatValue(nextTargetTenths).text,
    };
  });
  const verdict = rest.isTargetMet === null ? null : VERDICTS[rest.isTargetMet ? 'met' : 'missed'];
  const resultSize = RESULT_FONT_SIZE * textScale;
  const captionVariant = isNarrow ? 'small' : 'caption';
  const description = [
    `${t('common.roles.rest')}, ${rest.remaining}`,
    `${t('live.guidance.lastResult')} ${rest.lastPace}`,
    verdict && t(verdict.labelKey),
    rest.nextTarget && `${t('live.guidance.nextTarget')} ${rest.nextTarget}`,
  ]
    .filter(part => part !== null)
    .join(', ');

  const results = (
    <View style={styles.results}>
      <View style={styles.result}>
        <TileText variant={captionVariant}>{t('live.guidance.lastResult')}</TileText>
        <View style={styles.lastPace}>
          <NumberText value={rest.lastPace} size={resultSize} color={verdict?.color} />
          {verdict && <Icon icon={verdict.icon} color={verdict.color} />}
        </View>
      </View>
      {rest.nextTarget !== null && (
        <View style={styles.result}>
          <TileText variant={captionVariant}>{t('live.guidance.nextTarget')}</TileText>
          <NumberText value={rest.nextTarget} size={resultSize} />
        </View>
      )}
    </View>
  );
  return (
    <TileCard
      {...tileProps}
      isCentered
      description={description}
      label={t('common.roles.rest')}
      labelColor="warning"
      surface={getTintedSurface(colors.warning)}
      footer={{ height: FOOTER_HEIGHT, content: results }}
    >
      {box => (
        <TileValue
          box={box}
          value={{ text: rest.remaining, unit: '' }}
          widestValue={countdown.formatValue(countdown.widestValue)}
          color="warning"
        />
      )}
    </TileCard>
  );
}

const styles = StyleSheet.create({
  results: { flexDirection: 'row' },
  result: { flex: 1, alignItems: 'center' },
  lastPace: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
