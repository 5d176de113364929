import type { ReactElement } from 'react';
import { AppText, type AppTextProps } from './AppText';

/** The small, capitalised caption over a value or a group. */
export function Label(props: Omit<AppTextProps, 'variant'>): ReactElement {
  return <AppText variant="label" color="textSecondary" {...props} />;
}
