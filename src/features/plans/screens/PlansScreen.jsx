import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { EmptyView } from '@/shared/components/feedback/EmptyView';
import { MenuSheet } from '@/shared/components/sheets/MenuSheet';
import { ScreenFrame } from '@/shared/components/layout/ScreenFrame';
import { TitleRow } from '@/shared/components/layout/TitleRow';
import { Spinner } from '@/shared/components/feedback/Spinner';
import { panels, space } from '@/shared/theme';
import { describeError } from '@/state/notices';
import { usePlans } from '@/state/plans/plans';
import { useServices } from '@/state/slice';
import { PlanRow } from '../components/list/PlanRow';

function NoPlans({ status, error, onRetry }) {
  const { t } = useTranslation();
  if (status === 'loading') return <Spinner />;
  if (status === 'ready') {
    return <EmptyView icon="bars" title={t('plans:list.empty')} body={t('plans:list.emptyHelp')} />;
  }
  return (
    <EmptyView icon="warning" title={t('common:cannotShow')} body={describeError(error)}>
      <ActionButton label={t('common:retry')} onPress={onRetry} />
    </EmptyView>
  );
}

export function PlansScreen({ navigation }) {
  const { t } = useTranslation();
  const { watch } = useServices();
  const { status, error, plans, open, duplicate, remove } = usePlans((state) => state);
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
        ListEmptyComponent={<NoPlans status={status} error={error} onRetry={open} />}
        ListHeaderComponent={
          <View style={styles.head}>
            <TitleRow title={t('common:tab.Plans')}>
              {status === 'ready' && (
                <ActionButton icon="plus" label={t('plans:list.new')} onPress={() => edit()} />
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
          { icon: 'pencil', label: t('plans:action.edit'), onPress: () => edit(plan) },
          {
            icon: 'watch',
            label: t('plans:preview.title'),
            onPress: () => navigation.navigate('PlanPreview', { plan }),
          },
          { icon: 'copy', label: t('plans:action.duplicate'), onPress: () => duplicate(plan, randomUUID()) },
          { icon: 'bin', label: t('plans:action.delete'), onPress: () => remove(plan) },
        ]}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  page: { ...panels.page, flexGrow: 1 },
  head: { marginBottom: space.sm },
});
