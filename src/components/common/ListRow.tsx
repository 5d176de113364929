import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type Tone } from '../../theme';
import { Icon, type Glyph } from '../icons/Icon';
import { AppText } from './AppText';
import { FittedText } from './FittedText';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Shown in a tile; `leading` takes any other content. */
  icon?: Glyph;
  leading?: ReactNode;
  /** Secondary text at the end, such as the current setting. */
  value?: string;
  /** Replaces the chevron of a pressable row. It may be a control only without `onPress`. */
  trailing?: ReactNode;
  tone?: Tone;
  onPress?(): void;
  isDisabled?: boolean;
  role?: 'button' | 'link' | 'radio' | 'checkbox';
  'aria-checked'?: boolean;
  'aria-label'?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  tone,
  onPress,
  ...touchableProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <FittedText variant="bodyStrong" color={tone}>
          {title}
        </FittedText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText color="textSecondary" align="end" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing === undefined && onPress ? (
        <Icon icon={ChevronRight} size={18} color={tone ?? 'textSecondary'} isDirectional />
      ) : (
        trailing
      )}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 1 },
  value: { maxWidth: '45%' },
});
