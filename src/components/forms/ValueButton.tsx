import { useState, type ReactElement } from 'react';
import { useFormat } from '../../i18n/format';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { NumberText } from '../common/NumberText';
import { Touchable } from '../common/Touchable';
import { formatKindValue } from './numberKinds';
import { NumberSheet, type NumberInputProps } from './NumberSheet';

interface ValueButtonProps extends NumberInputProps {
  /** False draws the value without a box and without its unit, as inside a stepper. */
  isBoxed?: boolean;
}

/** A longer value, such as a time with hours, is set smaller to keep the button's width. */
const MAX_FULL_SIZE_LENGTH = 7;

/** A number that opens the keypad when pressed. */
export function ValueButton({ isBoxed = true, ...inputProps }: ValueButtonProps): ReactElement {
  const { label, value, kind = 'integer', unit } = inputProps;
  const styles = useStyles();
  const [isEditing, setIsEditing] = useState(false);
  const text = formatKindValue(value, kind, useFormat());
  return (
    <>
      <Touchable
        aria-label={`${label}: ${[text, unit].join(' ').trim()}`}
        onPress={() => setIsEditing(true)}
        style={[styles.button, isBoxed && styles.box]}
      >
        <NumberText
          value={text}
          unit={isBoxed ? unit : undefined}
          size={text.length > MAX_FULL_SIZE_LENGTH ? 19 : 24}
        />
      </Touchable>
      <NumberSheet {...inputProps} isVisible={isEditing} onClose={() => setIsEditing(false)} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minWidth: 76,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
  },
  box: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
}));
