import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { Figure, HeaderBand, Page, TotalsList, useShareAction } from '../components';
import { buildSeasonSummary, careerOf, isolated, nameWithJersey, seasonLabel } from '../lacrosse';
import { selectGames, selectNames, selectRecord } from '../redux';
import { strings } from '../strings';
import { themedStyles } from '../theme';

/** The career, which is the table's total, and then each season. */
function columnsOf({ total, seasons }, names) {
  const career = { ...total, key: '/career', title: strings.goaliePage.career, isTotal: true };
  // With no game in any season, "No season" would only repeat the career.
  const shown = seasons.some(({ seasonId }) => seasonId) ? seasons : [];
  return [
    { ...career, testID: 'career-column' },
    ...shown.map((season) => ({
      ...season,
      key: season.seasonId ?? '/none',
      title: seasonLabel(names, season.seasonId) || strings.common.noSeason,
      testID: 'season-column',
    })),
  ];
}

/** One goalie's seasons beside her career. */
export function GoalieScreen({ navigation, route }) {
  const { goalieId } = route.params;
  const styles = useStyles();
  const games = useSelector(selectGames);
  const names = useSelector(selectNames);
  const goalie = useSelector((state) => selectRecord(state, 'goalies', goalieId));
  const { teamId, gradYear } = goalie ?? {};
  const career = useMemo(() => careerOf(games, goalieId), [games, goalieId]);
  const columns = career ? columnsOf(career, names) : [];

  const share = useShareAction({
    label: strings.totals.share,
    choiceLabel: strings.common.season,
    options: columns.map(({ key, title }) => ({ value: key, label: title })),
    messageFor(choice) {
      const column = columns.find(({ key }) => key === choice);
      return buildSeasonSummary(column, names, { span: isolated(column.title), gradYear });
    },
  });
  const edit = {
    icon: 'pencil',
    text: strings.common.edit,
    label: strings.goalieForm.editTitle,
    onPress: () => navigation.navigate('GoalieForm', { id: goalieId }),
  };
  return (
    <Page
      title={strings.common.goalie}
      actions={[career && share.action, goalie && edit].filter(Boolean)}
    >
      <TotalsList
        testID="goalie-page"
        across="seasons"
        columns={columns}
        mapped={columns.filter(({ isTotal }) => isTotal)}
        empty={strings.goaliePage.empty}
      >
        <HeaderBand facts={[names.teams[teamId], gradYear && strings.roster.classOf(gradYear)]}>
          <Figure style={styles.name}>
            {goalie ? nameWithJersey(goalie) : strings.common.unknownGoalie}
          </Figure>
        </HeaderBand>
      </TotalsList>
      {share.sheet}
    </Page>
  );
}

const useStyles = themedStyles((colors) => ({
  name: { textAlign: 'center', color: colors.header.ink },
}));
