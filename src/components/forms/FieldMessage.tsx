import type { ReactElement } from 'react';
import { AppText, type AppTextProps } from '../common/AppText';
import { useAnnouncement } from '../common/useAnnouncement';

interface FieldMessageProps extends Pick<AppTextProps, 'align' | 'style'> {
  error?: string;
  hint?: string;
}

/** A field's error, or else its hint. */
export function FieldMessage({
  error,
  hint,
  ...textProps
}: FieldMessageProps): ReactElement | null {
  useAnnouncement(error);
  if (error !== undefined) {
    return (
      <AppText variant="caption" color="danger" role="alert" {...textProps}>
        {error}
      </AppText>
    );
  }
  return hint === undefined ? null : (
    <AppText variant="caption" color="textSecondary" {...textProps}>
      {hint}
    </AppText>
  );
}
