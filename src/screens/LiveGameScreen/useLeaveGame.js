import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives `leave`, which Android's back button also calls. A game that ends or is gone leaves too. */
export function useLeaveGame(gameId, status) {
  const navigation = useNavigation();
  const leave = useCallback(() => navigation.popTo('Tabs', { screen: 'Home' }), [navigation]);
  useFocusEffect(
    useCallback(() => {
      if (status === 'final') navigation.replace('GameDetail', { gameId });
      else if (!status) leave();
    }, [status, navigation, gameId, leave]),
  );
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        leave();
        return true;
      });
      return () => subscription.remove();
    }, [leave]),
  );
  return leave;
}
