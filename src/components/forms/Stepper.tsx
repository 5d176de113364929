import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clampValue } from '../../domain/arithmetic';
import { spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { useMinTextWidth } from '../common/useMinTextWidth';
import { FieldMessage } from './FieldMessage';
import type { NumberInputProps } from './NumberSheet';
import { ValueButton } from './ValueButton';

interface StepperProps extends Omit<NumberInputProps, 'validate'> {
  /** The buttons move to the adjacent multiple of `step`, within `min` to `max`. */
  step?: number;
  hint?: string;
  error?: string;
}

export function Stepper({ step = 1, hint, error, ...inputProps }: StepperProps): ReactElement {
  const { label, value, min, max, unit, onChange } = inputProps;
  const { t } = useTranslation();
  const getMinTextWidth = useMinTextWidth('body');
  const flexBasis = getMinTextWidth(label) + spacing.xs;

  function changeWithinRange(nextValue: number): void {
    onChange(clampValue(nextValue, min, max));
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={[styles.text, { flexBasis }]}>
          <AppText>{label}</AppText>
          <FieldMessage hint={hint ?? unit} />
        </View>
        <View style={styles.controls}>
          <IconButton
            icon={Minus}
            label={t('common.keypad.decrease', { label })}
            variant="secondary"
            haptic="light"
            isDisabled={value <= min}
            onPress={() => changeWithinRange((Math.ceil(value / step) - 1) * step)}
          />
          <ValueButton {...inputProps} isBoxed={false} />
          <IconButton
            icon={Plus}
            label={t('common.keypad.increase', { label })}
            variant="secondary"
            haptic="light"
            isDisabled={value >= max}
            onPress={() => changeWithinRange((Math.floor(value / step) + 1) * step)}
          />
        </View>
      </View>
      <FieldMessage error={error} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: 5 },
  // The controls move under a label whose longest word does not fit beside them, and then fill the
  // row. Beside the label they keep their size, because its `flexGrow` takes the free space.
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  text: { flexGrow: 1000, flexShrink: 1, paddingVertical: spacing.xs, paddingEnd: spacing.xs },
  controls: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  error: { paddingBottom: spacing.xs },
});
