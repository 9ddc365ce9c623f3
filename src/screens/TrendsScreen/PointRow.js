import { useNavigation } from '@react-navigation/native';
import { Figure, GameListRow } from '../../components';
import { METRICS } from '../../lacrosse';

export function PointRow({ point: { game, value }, metric, ...row }) {
  const navigation = useNavigation();
  return (
    <GameListRow
      game={game}
      right={<Figure>{METRICS[metric].format(value)}</Figure>}
      onPress={() => navigation.navigate('GameDetail', { gameId: game.id })}
      {...row}
    />
  );
}
