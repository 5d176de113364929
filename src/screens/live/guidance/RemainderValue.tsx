import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberText } from '../../../components';
import { useReading } from '../tiles/useReading';

/** What is left of the piece, the interval or the rest. */
export function RemainderValue(): ReactElement {
  const { t } = useTranslation();
  const { text, unit } = useReading('remaining').value;
  const suffix = unit === '' ? t('live.guidance.toGo') : t('live.guidance.unitToGo', { unit });
  return <NumberText value={text} unit={suffix} size={38} />;
}
