import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { DirectionView } from '../common/DirectionView';
import { NumberText } from '../common/NumberText';
import { Touchable } from '../common/Touchable';
import { Icon } from '../icons/Icon';

interface NumberPadProps {
  onDigits(digits: string): void;
  onDelete(): void;
}

const DIGIT_KEYS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '00', '0'];

export function NumberPad({ onDigits, onDelete }: NumberPadProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <DirectionView direction="ltr" style={styles.pad}>
      {DIGIT_KEYS.map(digits => (
        <Touchable
          key={digits}
          aria-label={digits}
          haptic="light"
          onPress={() => onDigits(digits)}
          style={styles.key}
        >
          <NumberText value={digits} size={26} />
        </Touchable>
      ))}
      <Touchable
        aria-label={t('common.keypad.deleteDigit')}
        haptic="light"
        onPress={onDelete}
        style={styles.key}
      >
        <Icon icon={Delete} size={24} />
      </Touchable>
    </DirectionView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pad: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  key: {
    flexBasis: '30%',
    flexGrow: 1,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceRaised,
  },
}));
