import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, FittedText, HeroCard } from '../../../components';

interface ImportHeroProps {
  message: string;
  children?: ReactNode;
}

export function ImportHero({ message, children }: ImportHeroProps): ReactElement {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <FittedText variant="title" role="heading" aria-level={2}>
        {t('files.data.importTitle')}
      </FittedText>
      <AppText>{message}</AppText>
      {children}
    </HeroCard>
  );
}
