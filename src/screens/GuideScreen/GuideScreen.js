import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import {
  ActionButton,
  Body,
  Caption,
  Grow,
  Heading,
  KEYBOARD_SCROLLS,
  Page,
  Panel,
  Row,
  Strong,
  TextField,
} from '../../components';
import { GAP, GUTTER } from '../../theme';
import { Anchor, AnchorsContext, useAnchors } from './anchors';
import { Entry } from './Entry';
import { ShotPictures } from './pictures/ShotPictures';
import { page } from './prose/page';
import { parts, sectionOf, sections } from './prose/sections';
import { searchGuide } from './search';
import { Section } from './Section';
import { useAbout } from './useAbout';

function Start() {
  return (
    <Anchor name="start">
      <Heading>{page.startTitle}</Heading>
      <Panel>
        {page.start.map(([opening, rest]) => (
          <Body key={opening}>
            <Strong>{opening}</Strong> {rest}
          </Body>
        ))}
        <ShotPictures />
        <Caption>{page.shortNames}</Caption>
      </Panel>
    </Anchor>
  );
}

function Answers({ question, about }) {
  const answers = searchGuide(question);
  return (
    <Panel testID="guide-answers" style={styles.answers}>
      <Caption role="status" style={styles.count}>
        {answers.length > 0 ? page.answers(answers.length) : page.noAnswer}
      </Caption>
      {answers.map((entry) => (
        <Entry key={entry.id} {...{ entry, about }} />
      ))}
    </Panel>
  );
}

function Contents({ openIds, setOpenIds, about }) {
  const isAllOpen = openIds.length === sections.length;
  const toggle = (id) =>
    setOpenIds(openIds.includes(id) ? openIds.filter((other) => other !== id) : [...openIds, id]);
  return parts.map((part, index) => (
    <Anchor key={part.id} name={part.id}>
      <Row>
        <Grow>
          <Heading>{part.title}</Heading>
        </Grow>
        {index === 0 && (
          <ActionButton
            mode="text"
            label={isAllOpen ? page.closeAll : page.openAll}
            onPress={() => setOpenIds(isAllOpen ? [] : sections.map(({ id }) => id))}
          />
        )}
      </Row>
      {part.sections.map((section) => (
        <Section
          key={section.id}
          {...{ section, about }}
          isOpen={openIds.includes(section.id)}
          onToggle={() => toggle(section.id)}
        />
      ))}
    </Anchor>
  ));
}

/** Opens at `entry`, unfolded: a part, a stat or an event type. The other params are `useAbout`'s. */
export function GuideScreen({ route: { params = {} } }) {
  const anchors = useAnchors();
  const about = useAbout(params);
  const [typed, setTyped] = useState('');
  const [openIds, setOpenIds] = useState(() => [sectionOf(params.entry)?.id].filter(Boolean));
  const hasOpened = useRef(false);
  const openAtEntry = () => {
    if (!hasOpened.current) anchors.jumpTo(params.entry);
    hasOpened.current = true;
  };
  const search = (text) => {
    setTyped(text);
    anchors.jumpTo('content');
  };
  const clear = (
    <TextInput.Icon
      icon="close"
      accessibilityLabel={page.clearSearch}
      forceTextInputFocus={false}
      onPress={() => search('')}
    />
  );

  return (
    <Page title={page.title}>
      <View style={styles.search}>
        <TextField
          label={page.search}
          value={typed}
          onChange={search}
          right={typed ? clear : undefined}
          autoCapitalize="none"
          enterKeyHint="search"
        />
      </View>
      <AnchorsContext value={anchors}>
        <ScrollView
          ref={anchors.refFor('scroller')}
          onContentSizeChange={openAtEntry}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          {...KEYBOARD_SCROLLS}
        >
          <View ref={anchors.refFor('content')} collapsable={false} style={styles.content}>
            {typed.trim() ? (
              <Answers question={typed} about={about} />
            ) : (
              <>
                <Start />
                <Contents {...{ openIds, setOpenIds, about }} />
              </>
            )}
          </View>
        </ScrollView>
      </AnchorsContext>
    </Page>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: GAP },
  content: { padding: GUTTER, paddingTop: 0, gap: GUTTER },
  answers: { gap: 0, paddingVertical: 0 },
  count: { paddingVertical: GAP },
});
