import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import Building from 'lucide-react-native/icons/building-2';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Ticket from 'lucide-react-native/icons/ticket';
import Timer from 'lucide-react-native/icons/timer';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '@app/components/text';
import {Touchable} from '@app/components/touchable';
import {space, useTheme} from '@app/theme';
import {useStyles} from './styles';

/** Home is a route of the tab navigator, but has no button. */
const TABS = [
  {route: 'Tickets', icon: Ticket, labelKey: 'navigation.tickets'},
  {route: 'Customers', icon: Building, labelKey: 'navigation.customers'},
  {route: 'Calendar', icon: CalendarDays, labelKey: 'navigation.calendar'},
  {route: 'Time', icon: Timer, labelKey: 'navigation.time'},
  {route: 'More', icon: LayoutGrid, labelKey: 'navigation.more'},
] as const;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const {t} = useTranslation();
  const activeRoute = state.routes[state.index]?.name;

  return (
    <View
      role="tablist"
      style={[styles.bar, {paddingBottom: Math.max(insets.bottom, space.xs)}]}>
      {TABS.map(({route, icon: Icon, labelKey}) => {
        const isActive = route === activeRoute;
        return (
          <Touchable
            key={route}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isActive}
            onPress={() => navigation.navigate(route)}
            style={styles.tab}>
            <View style={[styles.pill, isActive && styles.activePill]}>
              <Icon
                size={21}
                color={isActive ? colors.onAccent : colors.secondaryText}
              />
            </View>
            <Text
              variant="chip"
              color={isActive ? 'text' : 'secondaryText'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}>
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
