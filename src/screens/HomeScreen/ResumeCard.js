import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Caption, Figure, GameListRow, Icon } from '../../components';
import { currentPeriodOf, formatScore, periodLabel } from '../../lacrosse';
import { strings } from '../../strings';
import { useColors } from '../../theme';

export function ResumeCard({ game }) {
  const { ink } = useColors().running;
  const navigation = useNavigation();
  const standing = (
    <View style={styles.standing}>
      <Icon name="play-circle" size={32} color={ink} />
      <Figure>{formatScore(game)}</Figure>
      <Caption>{periodLabel(currentPeriodOf(game), game)}</Caption>
    </View>
  );
  return (
    <GameListRow
      game={game}
      heading={strings.home.resume}
      right={standing}
      onPress={() => navigation.navigate('LiveGame', { gameId: game.id })}
    />
  );
}

const styles = StyleSheet.create({ standing: { alignItems: 'center' } });
