import type { ReactElement } from 'react';
import { AppText, type AppTextProps } from '../common/AppText';

export function AxisLabel(props: AppTextProps): ReactElement {
  return <AppText variant="small" color="textSecondary" maxFontSizeMultiplier={1.1} {...props} />;
}
