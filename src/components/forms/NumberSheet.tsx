import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFormat } from '../../i18n/format';
import { spacing } from '../../theme';
import { Button } from '../common/Button';
import { NumberText } from '../common/NumberText';
import { Sheet } from '../overlays/Sheet';
import { FieldMessage } from './FieldMessage';
import {
  formatKindValue,
  maskDigits,
  MAX_DIGIT_COUNT,
  parseKindValue,
  type NumberKind,
} from './numberKinds';
import { NumberPad } from './NumberPad';

export interface NumberInputProps {
  label: string;
  value: number;
  min: number;
  max: number;
  kind?: NumberKind;
  unit?: string;
  /** Replaces the default message for a value outside `min` to `max`. */
  rangeError?: string;
  /** Returns an error message for a value within the range, or undefined if it is valid. */
  validate?(value: number): string | undefined;
  onChange(value: number): void;
}

interface NumberEditorProps extends NumberInputProps {
  onClose(): void;
}

interface NumberSheetProps extends NumberEditorProps {
  isVisible: boolean;
}

/** Below this window height the value sits beside the keys. */
const STACKED_LAYOUT_MIN_HEIGHT = 520;

export function NumberSheet({ isVisible, ...editorProps }: NumberSheetProps): ReactElement | null {
  return isVisible ? <NumberEditor {...editorProps} /> : null;
}

/** Mounted only while the sheet is open, so each opening starts with no digits. */
function NumberEditor({
  label,
  value,
  min,
  max,
  kind = 'integer',
  unit,
  rangeError,
  validate,
  onChange,
  onClose,
}: NumberEditorProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormat();
  const isStacked = useWindowDimensions().height >= STACKED_LAYOUT_MIN_HEIGHT;
  const [digits, setDigits] = useState('');
  const [error, setError] = useState<string>();

  const range = {
    min: formatKindValue(min, kind, formatter),
    max: formatKindValue(max, kind, formatter),
  };
  const isTyping = digits !== '';
  const text = isTyping
    ? maskDigits(digits, kind, formatter.decimalSeparator)
    : formatKindValue(value, kind, formatter);

  function editDigits(nextDigits: string): void {
    setDigits(nextDigits.replace(/^0+(?=\d)/, '').slice(0, MAX_DIGIT_COUNT));
    setError(undefined);
  }

  function getValueError(typedValue: number): string | undefined {
    const isInRange = typedValue >= min && typedValue <= max;
    return isInRange
      ? validate?.(typedValue)
      : (rangeError ?? t('common.keypad.rangeError', range));
  }

  function submitValue(): void {
    const typedValue = isTyping ? parseKindValue(text, kind) : value;
    const valueError =
      typedValue === null ? t('common.keypad.durationError') : getValueError(typedValue);
    setError(valueError);
    if (typedValue !== null && valueError === undefined) {
      onChange(typedValue);
      onClose();
    }
  }

  const doneButton = <Button label={t('common.actions.done')} onPress={submitValue} />;
  return (
    <Sheet isVisible title={label} onClose={onClose} footer={isStacked && doneButton}>
      <View style={[styles.body, !isStacked && styles.sideBySide]}>
        <View style={styles.summary}>
          <View aria-live="polite" style={styles.display}>
            <NumberText
              value={text}
              unit={unit}
              size={48}
              color={isTyping ? 'textPrimary' : 'textSecondary'}
            />
            <FieldMessage error={error} hint={t('common.keypad.range', range)} align="center" />
          </View>
          {!isStacked && doneButton}
        </View>
        <View style={!isStacked && styles.sideKeys}>
          <NumberPad
            onDigits={added => editDigits(digits + added)}
            onDelete={() => editDigits(digits.slice(0, -1))}
          />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.lg },
  sideBySide: { flexDirection: 'row' },
  summary: { flexGrow: 1, flexShrink: 1, justifyContent: 'space-between' },
  display: { alignItems: 'center' },
  sideKeys: { width: '52%' },
});
