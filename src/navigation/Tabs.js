import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components';
import { HistoryScreen, HomeScreen, RosterScreen, TrendsScreen } from '../screens';
import { strings } from '../strings';
import { useColors } from '../theme';
import { guardedScreen } from './guardedScreen';
import { HiddenWhenAway } from './HiddenWhenAway';
import { PausedDuringGame } from './PausedDuringGame';

const Tab = createBottomTabNavigator();
const BAR_HEIGHT = 58;
const LABEL_HEIGHT = 16;

const TABS = [
  ['Home', HomeScreen, 'home'],
  ['History', HistoryScreen, 'history'],
  ['Trends', TrendsScreen, 'chart-line'],
  ['Roster', RosterScreen, 'account-group'],
].map(([name, component, icon]) => ({
  name,
  component,
  options: {
    title: strings.tabs[name],
    tabBarAccessibilityLabel: strings.tabs[name],
    tabBarIcon: ({ color }) => <Icon name={icon} color={color} />,
  },
}));

const tabLayout = (screen) => <HiddenWhenAway>{guardedScreen(screen)}</HiddenWhenAway>;

export function Tabs({ navigation }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // Android grows the labels with the system's text size. iOS magnifies one on a long press instead.
  const { fontScale } = useWindowDimensions();
  const labelGrowth = Platform.OS === 'android' ? LABEL_HEIGHT * Math.max(0, fontScale - 1) : 0;
  const screenOptions = {
    headerShown: false,
    tabBarInactiveTintColor: colors.caption,
    tabBarLabelStyle: { fontSize: 12, lineHeight: LABEL_HEIGHT },
    tabBarStyle: { height: BAR_HEIGHT + labelGrowth + insets.bottom },
  };
  return (
    <PausedDuringGame navigation={navigation}>
      <Tab.Navigator screenOptions={screenOptions} screenLayout={tabLayout}>
        {TABS.map((tab) => (
          <Tab.Screen key={tab.name} {...tab} />
        ))}
      </Tab.Navigator>
    </PausedDuringGame>
  );
}
