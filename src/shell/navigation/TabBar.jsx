import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { Tappable } from '@/shared/components/controls/Tappable';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { amber, ground, ink, space } from '@/shared/theme';

export const TAB_BAR_ROW = 60;
/** On a narrower screen a long label takes room from the short ones. */
const ROOM_FOR_EQUAL_TABS = 360;

const ICONS = { Summary: 'pulse', List: 'list', Records: 'medal', Today: 'sun', Plans: 'bars' };

/** The five tabs. It leaves the whole screen to whatever a tab has opened on top of its first screen. */
export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const { width } = useLayoutMetrics();
  if (state.routes[state.index].state?.index > 0) return null;

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const chosen = index === state.index;
        const color = chosen ? amber.deep : ink.soft;
        return (
          <Tappable
            key={route.key}
            role="tab"
            aria-selected={chosen}
            testID={`tab-${route.name}`}
            style={[styles.tab, width >= ROOM_FOR_EQUAL_TABS && styles.equal, chosen && styles.chosen]}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key });
              if (!chosen) navigation.navigate(route.name);
            }}
          >
            <Icon name={ICONS[route.name]} color={color} />
            <AppText variant="tabLabel" color={color}>
              {t(`common:tab.${route.name}`)}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: ground.rule, backgroundColor: ground.card },
  tab: {
    flexGrow: 1,
    minWidth: 56,
    height: TAB_BAR_ROW,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    marginTop: -1,
    borderTopWidth: 2,
    borderColor: 'transparent',
  },
  equal: { flexBasis: 0 },
  chosen: { borderColor: amber.line },
});
