import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Body, Caption, Icon, Grow, Heading, Page, Panel, Touchable } from '../../components';
import { GUTTER, useColors } from '../../theme';
import { Anchor, AnchorsContext, useAnchors } from './anchors';
import { Benchmarks } from './Benchmarks';
import { ButtonEntries, StatEntries } from './entries';
import { Points } from './parts';
import { CagePicture } from './pictures/CagePicture';
import { page } from './prose/page';
import { reading } from './prose/reading';
import { WhichButton } from './WhichButton';

const { start, ...laterSections } = page.sections;
const LINKS = Object.entries({ ...laterSections, ggs: page.ggsShortcut });

function Section({ name, children }) {
  return (
    <Anchor name={name} style={styles.section}>
      <Heading style={styles.sectionTitle}>{page.sections[name]}</Heading>
      {children}
    </Anchor>
  );
}

function Contents({ onJump }) {
  const { link } = useColors();
  return (
    <Anchor name="contents" as={Panel} style={styles.contents}>
      <Heading>{page.contents}</Heading>
      {LINKS.map(([name, label]) => (
        <Touchable
          key={name}
          role="link"
          aria-label={label}
          onPress={() => onJump(name)}
          style={styles.link}
        >
          <Grow>
            <Body style={{ color: link }}>{label}</Body>
          </Grow>
          <Icon name="chevron-right" color={link} />
        </Touchable>
      ))}
    </Anchor>
  );
}

/** Opens at `entry`: a section, a stat or an event type. */
export function GuideScreen({ route }) {
  const anchors = useAnchors();
  const hasOpened = useRef(false);
  const openAtEntry = () => {
    if (!hasOpened.current) anchors.jumpTo(route.params?.entry);
    hasOpened.current = true;
  };
  const toContents = {
    icon: 'format-list-bulleted',
    label: page.contents,
    onPress: () => anchors.jumpTo('contents'),
  };

  return (
    <Page title={page.title} actions={[toContents]}>
      <AnchorsContext value={anchors}>
        <ScrollView ref={anchors.refFor('scroller')} onContentSizeChange={openAtEntry}>
          <View ref={anchors.refFor('content')} collapsable={false} style={styles.content}>
            <Section name="start">
              <Panel>
                <Points points={page.start} />
                <CagePicture />
                <Caption>{page.startClose}</Caption>
              </Panel>
            </Section>
            <Contents onJump={anchors.jumpTo} />
            <Section name="whichButton">
              <Caption>{page.shortNames}</Caption>
              <WhichButton />
            </Section>
            <Section name="buttons">
              <ButtonEntries />
            </Section>
            <Section name="stats">
              <StatEntries />
            </Section>
            <Section name="benchmarks">
              <Benchmarks />
            </Section>
            <Section name="reading">
              <Panel style={styles.section}>
                <Points points={reading} />
              </Panel>
            </Section>
          </View>
        </ScrollView>
      </AnchorsContext>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { padding: GUTTER, gap: 24 },
  section: { gap: 12 },
  sectionTitle: { fontSize: 22 },
  contents: { gap: 0, paddingBottom: 4 },
  link: { flexDirection: 'row', alignItems: 'center' },
});
