import Activity from 'lucide-react-native/icons/activity';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, HeroCard, ListCard, ListRow } from '../../components';

const FILE_KINDS = [
  { name: 'seasonCsv', icon: CalendarRange },
  { name: 'activity', icon: Activity },
  { name: 'strokeCsv', icon: FileSpreadsheet },
] as const;

export function ImportGuide(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <HeroCard>
        <AppText variant="title" role="heading" aria-level={2}>
          {t('files.data.importTitle')}
        </AppText>
        <AppText>{t('files.import.intro')}</AppText>
      </HeroCard>
      <ListCard>
        {FILE_KINDS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`files.import.formats.${name}`)}
            subtitle={t(`files.import.guide.${name}`)}
          />
        ))}
      </ListCard>
    </>
  );
}
