import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '@/domain/plan/validate';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { ErrorText } from '@/shared/components/feedback/ErrorText';
import { amber, ground, panels, space } from '@/shared/theme';
import { repeatSet } from '../../../draft/arranging';
import { BlockRow } from './BlockRow';
import { Draggable, Grip } from './Draggable';
import { RepeatStepper } from './RepeatStepper';

const SetBlock = memo(function SetBlock({ block, number, dragging, onEdit, onMenu }) {
  const { t } = useTranslation();
  const label = t('plans:block.grip', { kind: t(`plans:kind.${block.kind}`), number });
  return (
    <Draggable dragging={dragging} partKey={block.key}>
      <BlockRow block={block} onEdit={onEdit}>
        <Grip dragging={dragging} partKey={block.key} label={label} onMenu={onMenu} />
      </BlockRow>
    </Draggable>
  );
});

/** Blocks that repeat together. */
export const SetCard = memo(function SetCard({ set, number, hasRoom, dragging, onChange, onEdit, onMenu }) {
  const { t } = useTranslation();
  const { key, repeats, blocks } = set;
  const lacksRecovery = !blocks.some((block) => block.kind === 'recovery');

  return (
    <Draggable
      testID="set"
      dragging={dragging}
      partKey={key}
      innerKeys={blocks.map((block) => block.key)}
      style={[panels.card, repeats > 1 && styles.repeating]}
    >
      <View style={styles.head}>
        <View style={styles.headRow}>
          <View style={styles.count}>
            <AppText variant="label" color={amber.deep} role="heading" aria-level={3}>
              {t('plans:set.title', { number })}
            </AppText>
            <RepeatStepper
              number={number}
              repeats={repeats}
              onChange={(count) => onChange((sets) => repeatSet(sets, key, count))}
            />
          </View>
          <Grip dragging={dragging} partKey={key} label={t('plans:set.grip', { number })} onMenu={onMenu} />
        </View>
        {repeats > LIMITS.repeats && (
          <ErrorText text={t('plans:problem.repeatsRange', { most: LIMITS.repeats })} />
        )}
      </View>
      {blocks.map((block) => (
        <SetBlock
          key={block.key}
          block={block}
          number={number}
          dragging={dragging}
          onEdit={onEdit}
          onMenu={onMenu}
        />
      ))}
      {lacksRecovery && hasRoom && (
        <ActionButton
          look="plain"
          icon="plus"
          label={t('plans:add.recovery')}
          style={styles.add}
          onPress={() => onEdit({ kind: 'recovery', setKey: key })}
        />
      )}
    </Draggable>
  );
});

const styles = StyleSheet.create({
  repeating: { borderColor: amber.line },
  head: { paddingLeft: space.md, paddingVertical: space.xs, borderBottomWidth: 1, borderColor: ground.rule },
  headRow: { flexDirection: 'row', alignItems: 'center' },
  count: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  add: { alignSelf: 'flex-start', marginHorizontal: space.sm, marginBottom: space.xs },
});
