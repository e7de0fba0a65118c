import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DISTANCE_UNITS, MEASURES, TARGET_KINDS } from '@/domain/plan/shapes';
import { ChoiceTabs } from '@/shared/components/controls/ChoiceTabs';
import { LabelledField } from '@/shared/components/controls/LabelledField';
import { TickRow } from '@/shared/components/controls/TickRow';
import { SectionHeading } from '@/shared/components/layout/SectionHeading';
import { useFormat } from '@/shared/hooks/useFormat';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { space } from '@/shared/theme';
import { getTargetKind } from '../../../draft/drafts';
import { setEntryUnit } from '../../../draft/entries';
import { BandFields } from '../BandFields';
import { EntryField } from '../EntryField';

const NONE = 'none';

/** A block's kind, length, target and label. `onChange` takes a patch of the draft; `firstErrorRef` gets the first view with an error. */
export function BlockFields({ draft, errors, firstErrorRef, isNew, canChangeKind, canBeLeftOut, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isCompact } = useLayoutMetrics();
  // Which field gets the focus: the one whose tab was just chosen, or a new block's length.
  const [asked, setAsked] = useState(isNew ? 'measure' : null);
  const { kind, measure, distance } = draft;
  const targetKind = getTargetKind(draft);
  const firstError = ['amount', 'targetLow', 'targetHigh', 'label'].find((field) => errors[field]);
  const refFor = (...fields) => (fields.includes(firstError) ? firstErrorRef : null);

  function choose(field, value) {
    setAsked(field);
    onChange({ [field]: value });
  }

  return (
    <>
      {canChangeKind && (
        <ChoiceTabs
          label={t('plans:block.kind')}
          choices={['work', 'recovery'].map((value) => ({ value, label: t(`plans:kind.${value}`) }))}
          value={kind}
          onChange={(value) => onChange({ kind: value })}
        />
      )}
      <ChoiceTabs
        label={t('plans:block.measure')}
        choices={MEASURES.map((value) => ({ value, label: t(`plans:measure.${value}`) }))}
        value={measure}
        onChange={(value) => choose('measure', value)}
      />
      {measure !== 'open' && (
        <View
          ref={refFor('amount')}
          collapsable={false}
          style={[styles.amount, !isCompact && styles.sideBySide]}
        >
          <EntryField
            key={measure}
            testID="amount"
            title={t(`plans:measure.${measure}`)}
            entry={draft[measure]}
            error={errors.amount}
            autoFocus={asked === 'measure'}
            style={!isCompact && styles.half}
            onChange={(entry) => onChange({ [measure]: entry })}
          />
          {measure === 'distance' && (
            <ChoiceTabs
              label={t('plans:block.unit')}
              choices={DISTANCE_UNITS.map((value) => ({ value, label: t(`units:symbol.${value}`) }))}
              value={distance.unit}
              style={!isCompact && styles.units}
              onChange={(unit) => onChange({ distance: setEntryUnit(distance, unit, format) })}
            />
          )}
        </View>
      )}
      {kind === 'recovery' && canBeLeftOut && (
        <TickRow
          label={t('plans:block.notAfterLast')}
          checked={draft.notAfterLast}
          onChange={(notAfterLast) => onChange({ notAfterLast })}
        />
      )}
      <SectionHeading title={t('plans:target.title')} />
      <ChoiceTabs
        label={t('plans:target.title')}
        choices={[
          { value: NONE, label: t('plans:target.off') },
          ...TARGET_KINDS.map((value) => ({ value, label: t(`plans:type.${value}`) })),
        ]}
        value={targetKind ?? NONE}
        onChange={(value) =>
          choose('targetKinds', { ...draft.targetKinds, [kind]: value === NONE ? null : value })
        }
      />
      {targetKind && (
        <View ref={refFor('targetLow', 'targetHigh')} collapsable={false}>
          <BandFields
            key={targetKind}
            kind={targetKind}
            bands={draft.bands}
            errors={errors}
            autoFocus={asked === 'targetKinds'}
            onChange={onChange}
          />
        </View>
      )}
      <View ref={refFor('label')} collapsable={false} style={styles.label}>
        <LabelledField
          testID="label"
          label={t('plans:block.label')}
          returnKeyType="done"
          value={draft.label}
          error={errors.label}
          onChangeText={(label) => onChange({ label })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  amount: { columnGap: space.md, rowGap: space.sm, marginTop: space.xs },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-end' },
  label: { marginTop: space.sm },
  half: { flex: 1 },
  units: { flex: 1, marginBottom: 6 },
});
