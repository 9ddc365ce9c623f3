import { useRef, useState } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { KEYBOARD_SCROLLS, Page, TextField } from '../../components';
import { GAP, GUTTER } from '../../theme';
import { Answers } from './Answers';
import { OpenCard } from './Card';
import { Contents } from './Contents';
import { answerAbout } from './prose/contents';
import { page } from './prose/page';
import { Start } from './Start';

const NO_PARAMS = {};

function Opening({ params }) {
  if (!params.entry) return <Start />;
  const card = answerAbout(params.entry);
  return card ? <OpenCard {...{ card, params }} linkedId={params.entry} /> : null;
}

/**
 * The contents are always there, so a search that misses is no dead end. Above them are a search's
 * answers, or else the stat or event type that the param `entry` names, or with no `entry` the
 * one-minute start. 'whichButton' puts nothing above them. The other params are `useAbout`'s.
 */
export function GuideScreen({ route: { params = NO_PARAMS } }) {
  const scroller = useRef(null);
  const [typed, setTyped] = useState('');
  const search = (text) => {
    setTyped(text);
    scroller.current.scrollTo({ y: 0, animated: false });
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
          maxLength={200}
        />
      </View>
      <ScrollView
        ref={scroller}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        // A browser takes any scroll for a drag, and would end the typing that scrolls to the top.
        keyboardDismissMode={Platform.select({ native: 'on-drag' })}
        {...KEYBOARD_SCROLLS}
      >
        {typed.trim() ? <Answers typed={typed} params={params} /> : <Opening params={params} />}
        <Contents params={params} />
        {params.entry && <Start />}
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: GAP },
  content: { padding: GUTTER, paddingTop: 0, gap: GUTTER },
});
