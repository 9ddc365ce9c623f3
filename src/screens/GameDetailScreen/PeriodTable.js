import { Text, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { TablePanel } from '../../components';
import { eventsOf, lastPeriodPlayed, periodLabel, periodsOf, statsOf } from '../../lacrosse';
import { strings } from '../../strings';
import { REGULAR, themedStyles } from '../../theme';

// Five periods of three digits each still fit a narrow phone at this size of text.
const LARGEST_TEXT = 1.4;

function Line({ label, cells, isHeading }) {
  const styles = useStyles();
  return (
    <View style={[styles.line, !isHeading && styles.divided]}>
      {[label, ...cells].map((text, index) => (
        <Text
          key={index}
          maxFontSizeMultiplier={LARGEST_TEXT}
          style={[index === 0 ? styles.label : styles.cell, isHeading && styles.heading]}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}

/** The whole game's saves and goals against, with the periods across. */
export function PeriodTable({ game, onPress }) {
  const lastPeriod = lastPeriodPlayed(game);
  const periods = periodsOf(game)
    .filter((period) => period <= lastPeriod)
    .map((period) => ({
      label: periodLabel(period, game),
      ...statsOf(eventsOf(game).filter((event) => event.period === period)),
    }));
  const { byPeriod, periodInWords } = strings.detail;
  return (
    <TablePanel>
      <TouchableRipple
        testID="period-table"
        role="button"
        aria-label={strings.table.aboutStat(byPeriod, periods.map(periodInWords).join('; '))}
        onPress={onPress}
      >
        <>
          <Line isHeading label={byPeriod} cells={periods.map(({ label }) => label)} />
          {['saves', 'goalsAgainst'].map((stat) => (
            <Line
              key={stat}
              label={strings.stats.names[stat]}
              cells={periods.map((period) => period[stat])}
            />
          ))}
        </>
      </TouchableRipple>
    </TablePanel>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { flexDirection: 'row', alignItems: 'center', minHeight: 28 },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  label: { ...REGULAR, flex: 1, fontSize: 14, color: colors.text },
  cell: { ...REGULAR, width: 40, fontSize: 15, textAlign: 'right', color: colors.text },
  heading: { fontSize: 14, color: colors.caption },
}));
