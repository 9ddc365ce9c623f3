import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useSelector } from 'react-redux';
import { useDoubleTapGuard } from '../components';
import { selectLoadFailure } from '../redux';
import * as screens from '../screens';
import { strings } from '../strings';
import { guardedScreen } from './guardedScreen';
import { PausedDuringGame } from './PausedDuringGame';
import { Tabs } from './Tabs';

const Stack = createStackNavigator();

// In a browser a card needs a bounded height, or its content cannot scroll.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const DOCUMENT_TITLE = { formatter: () => strings.home.title };

// A game can be reopened from the totals, which must not be added up again on each of its taps.
const pausedScreen = (screen) => (
  <PausedDuringGame navigation={screen.navigation}>{guardedScreen(screen)}</PausedDuringGame>
);

export function RootNavigator({ theme }) {
  const loadFailure = useSelector(selectLoadFailure);
  const guardDoubleTap = useDoubleTapGuard();
  if (loadFailure) return <screens.LoadFailedScreen cause={loadFailure} />;
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
      onStateChange={guardDoubleTap}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={guardedScreen}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="GameForm" component={screens.GameFormScreen} />
        <Stack.Screen
          name="LiveGame"
          component={screens.LiveGameScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="GameDetail" component={screens.GameDetailScreen} />
        <Stack.Screen
          name="SeasonTotals"
          component={screens.SeasonTotalsScreen}
          layout={pausedScreen}
        />
        <Stack.Screen name="Goalie" component={screens.GoalieScreen} layout={pausedScreen} />
        <Stack.Screen name="Guide" component={screens.GuideScreen} />
        <Stack.Screen name="Settings" component={screens.SettingsScreen} />
        <Stack.Screen name="TeamForm" component={screens.TeamFormScreen} />
        <Stack.Screen name="GoalieForm" component={screens.GoalieFormScreen} />
        <Stack.Screen name="SeasonForm" component={screens.SeasonFormScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
