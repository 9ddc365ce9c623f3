import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useSelector } from 'react-redux';
import { isFinal } from '../../lacrosse';
import { selectGame } from '../../redux';

/** Gives `leave`, which Android's back button also calls. A game that ends or is gone leaves too. */
export function useLeaveGame(gameId, exists) {
  const hasEnded = useSelector((state) => exists && isFinal(selectGame(state, gameId) ?? {}));
  const navigation = useNavigation();
  const leave = useCallback(() => navigation.popTo('Tabs', { screen: 'Home' }), [navigation]);
  useFocusEffect(
    useCallback(() => {
      if (hasEnded) navigation.replace('GameDetail', { gameId });
      else if (!exists) leave();
    }, [exists, hasEnded, navigation, gameId, leave]),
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
