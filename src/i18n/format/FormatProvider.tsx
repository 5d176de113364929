import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatter, type FormatOptions, type Formatter } from './createFormatter';

const FormatContext = createContext<Formatter | null>(null);

interface FormatProviderProps extends FormatOptions {
  children: ReactNode;
}

export function FormatProvider({ locale, paceUnit, children }: FormatProviderProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useMemo(() => createFormatter({ locale, paceUnit }, t), [locale, paceUnit, t]);
  return <FormatContext value={formatter}>{children}</FormatContext>;
}

export function useFormat(): Formatter {
  const formatter = useContext(FormatContext);
  if (formatter === null) {
    throw new Error('useFormat was called outside FormatProvider');
  }
  return formatter;
}
