import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { BottomSheet } from '@/shared/components/sheets/BottomSheet';
import { LabelledField } from '@/shared/components/controls/LabelledField';
import { useFormat } from '@/shared/hooks/useFormat';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { space } from '@/shared/theme';
import { ANY_DISTANCE, readRange } from '../filters';

/** Edits the distance filter. Text that was not applied is kept until the sheet opens again. */
export function DistanceSheet({ visible, current, onChange, onClose }) {
  const { t } = useTranslation();
  const { conventions, roundDistance } = useFormat();
  const { isCompact } = useLayoutMetrics();
  const [edits, setEdits] = useState({});
  const [problems, setProblems] = useState({});
  const typed = { ...current, ...edits };

  function finish(range) {
    setEdits({});
    setProblems({});
    onChange(range);
    onClose();
  }

  function apply() {
    const read = readRange(typed, conventions);
    if (read.range) finish(read.range);
    else setProblems(read.problems);
  }

  const describeProblem = (problem) =>
    problem && (problem === 'reversed' ? t('list:distance.reversed') : t(`units:typed.${problem}`));

  return (
    <BottomSheet visible={visible} title={t('list:distance.title')} onClose={onClose}>
      <View style={[styles.fields, !isCompact && styles.sideBySide]}>
        {['from', 'to'].map((end) => (
          <LabelledField
            key={end}
            testID={`distance-${end}`}
            variant="figure"
            inputMode="decimal"
            maxLength={10}
            label={t(`list:distance.${end}`, { unit: roundDistance(0).unit })}
            value={typed[end]}
            error={describeProblem(problems[end])}
            style={!isCompact && styles.half}
            onChangeText={(text) => {
              setEdits({ ...edits, [end]: text });
              setProblems({});
            }}
            onSubmitEditing={apply}
          />
        ))}
      </View>
      <ActionButton label={t('list:distance.apply')} onPress={apply} />
      <ActionButton look="plain" label={t('list:distance.any')} onPress={() => finish(ANY_DISTANCE)} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.sm, marginBottom: space.sm },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
});
