import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card, ListCard } from '../../components';
import type { ConnectionLogEntry } from '../../db/connectionLog';
import { ConnectionLogRow } from './ConnectionLogRow';

const COLLAPSED_ENTRY_COUNT = 6;

interface ConnectionLogCardProps {
  entries: ConnectionLogEntry[];
}

/** Shows the latest entries; on request, all of them with their technical details. */
export function ConnectionLogCard({ entries }: ConnectionLogCardProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  if (entries.length === 0) {
    return (
      <Card>
        <AppText color="textSecondary">{t('help.noEvents')}</AppText>
      </Card>
    );
  }
  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ENTRY_COUNT);
  return (
    <>
      <ListCard aria-label={t('help.eventsTitle')}>
        {visibleEntries.map(entry => (
          <ConnectionLogRow key={entry.id} entry={entry} isDetailVisible={isExpanded} />
        ))}
      </ListCard>
      <Button
        label={isExpanded ? t('help.hideDetails') : t('help.showDetails')}
        variant="text"
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </>
  );
}
