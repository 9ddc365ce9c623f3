import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Body, Column, Heading, Strong } from '../../components';
import { GAP } from '../../theme';
import { OpenCard } from './Card';
import { page } from './prose/page';
import { searchGuide } from './search/searchGuide';

/** The cards that a search finds. */
export function Answers({ typed, params }) {
  const answers = searchGuide(typed);
  if (answers.length === 0) {
    return (
      <View role="status" aria-live="polite">
        <Strong>{page.noAnswer}</Strong>
        <Body>{page.tryQuestions}</Body>
      </View>
    );
  }
  return (
    <Column testID="guide-answers">
      {answers.map((card, index) => (
        <Fragment key={card.id}>
          {index === 1 && <Heading style={styles.others}>{page.otherAnswers}</Heading>}
          <View testID="guide-answer">
            <OpenCard {...{ card, params }} />
          </View>
        </Fragment>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ others: { marginTop: GAP } });
