import { useTranslation } from 'react-i18next';
import { findHeatNote } from '@/domain/workout/story/heat';
import { useFormat } from '@/shared/hooks/useFormat';
import { QuietNote } from '../components/QuietNote';

export function HeatNote({ entry, hours }) {
  const { t } = useTranslation();
  const format = useFormat();
  const heat = findHeatNote(entry, hours);
  if (!heat) return null;
  const text = t(`story:heat.${heat.isFelt ? 'felt' : 'measured'}.${heat.isLater ? 'later' : 'start'}`, {
    value: format.temperature(heat.peakC).text,
  });
  return <QuietNote icon="heat" text={text} />;
}
