import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { ActionButton } from '@/shared/components/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { CentredMessage } from '@/shared/components/CentredMessage';
import { MenuSheet } from '@/shared/components/MenuSheet';
import { ScreenFrame } from '@/shared/components/ScreenFrame';
import { TitleRow } from '@/shared/components/TitleRow';
import { Waiting } from '@/shared/components/Waiting';
import { panels, space } from '@/shared/theme';
import { describeFault } from '@/state/notices';
import { usePlans } from '@/state/plans/plans';
import { useServices } from '@/state/slice';
import { PlanRow } from '../components/list/PlanRow';

function NoPlans({ status, fault, onRetry }) {
  const { t } = useTranslation();
  if (status === 'loading') return <Waiting />;
  if (status === 'ready') {
    return <CentredMessage glyph="bars" title={t('plans:list.empty')} body={t('plans:list.emptyHelp')} />;
  }
  return (
    <CentredMessage glyph="warning" title={t('common:cannotShow')} body={describeFault(fault)}>
      <ActionButton label={t('common:retry')} onPress={onRetry} />
    </CentredMessage>
  );
}

export function PlansScreen({ navigation }) {
  const { t } = useTranslation();
  const { watch } = useServices();
  const { status, fault, plans, open, duplicate, remove } = usePlans((state) => state);
  const [menu, setMenu] = useState({ isOpen: false, plan: null });
  useEffect(() => void open(), [open]);

  const edit = useCallback((plan) => navigation.navigate('PlanEditor', { plan }), [navigation]);
  const renderItem = useCallback(
    ({ item }) => <PlanRow plan={item} onEdit={edit} onMenu={setMenu} />,
    [edit],
  );
  const { plan } = menu;

  return (
    <ScreenFrame>
      <FlatList
        testID="plans"
        data={plans}
        renderItem={renderItem}
        initialNumToRender={6}
        maxToRenderPerBatch={2}
        windowSize={5}
        contentContainerStyle={styles.page}
        ListEmptyComponent={<NoPlans status={status} fault={fault} onRetry={open} />}
        ListHeaderComponent={
          <View style={styles.head}>
            <TitleRow title={t('common:tab.Plans')}>
              {status === 'ready' && (
                <ActionButton glyph="plus" label={t('plans:list.new')} onPress={() => edit()} />
              )}
            </TitleRow>
            {watch.kind !== 'appleWatch' && (
              <AppText variant="small">{t(`plans:watchNote.${watch.kind}`)}</AppText>
            )}
          </View>
        }
      />
      <MenuSheet
        visible={menu.isOpen}
        title={plan?.name}
        onClose={() => setMenu({ isOpen: false, plan })}
        items={[
          { glyph: 'pencil', label: t('plans:action.edit'), onPress: () => edit(plan) },
          {
            glyph: 'watch',
            label: t('plans:preview.title'),
            onPress: () => navigation.navigate('PlanPreview', { plan }),
          },
          { glyph: 'copy', label: t('plans:action.duplicate'), onPress: () => duplicate(plan, randomUUID()) },
          { glyph: 'bin', label: t('plans:action.delete'), onPress: () => remove(plan) },
        ]}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  page: { ...panels.page, flexGrow: 1 },
  head: { marginBottom: space.sm },
});
