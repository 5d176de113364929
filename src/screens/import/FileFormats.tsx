import Activity from 'lucide-react-native/icons/activity';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../components';

const FILE_FORMATS = [
  { name: 'seasonCsv', icon: CalendarRange },
  { name: 'activity', icon: Activity },
  { name: 'strokeCsv', icon: FileSpreadsheet },
] as const;

/** The formats that can be imported, and where each comes from. */
export function FileFormats(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard>
      {FILE_FORMATS.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`files.import.formats.${name}`)}
          subtitle={t(`files.import.guide.${name}`)}
        />
      ))}
    </ListCard>
  );
}
