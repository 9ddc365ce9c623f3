import { useDispatch, useSelector } from 'react-redux';
import {
  BenchmarkChoice,
  Caption,
  ChipsField,
  Column,
  ExportBackupButton,
  GuideButton,
  Heading,
  ImportButton,
  ImportedNamesakes,
  labelOptions,
  Panel,
  ScrollPage,
} from '../../components';
import { choosePreferences, selectPreferences } from '../../redux';
import { strings } from '../../strings';
import { DeleteAllButton } from './DeleteAllButton';
import { ExportCsvButton } from './ExportCsvButton';
import { SeasonList } from './SeasonList';

function Section({ title, children }) {
  return (
    <Column>
      <Heading>{title}</Heading>
      {children}
    </Column>
  );
}

export function SettingsScreen() {
  const dispatch = useDispatch();
  const { placementPrompt } = useSelector(selectPreferences);
  return (
    <ScrollPage title={strings.settings.title}>
      <Section title={strings.settings.data}>
        <Caption>{strings.settings.privacy}</Caption>
        <ExportBackupButton />
        <ExportCsvButton />
        <ImportButton />
        <ImportedNamesakes />
      </Section>
      <Section title={strings.settings.seasons}>
        <SeasonList />
      </Section>
      <Section title={strings.settings.benchmarks}>
        <Panel>
          <Caption>{strings.settings.benchmarksHint}</Caption>
          <BenchmarkChoice />
        </Panel>
        <GuideButton />
      </Section>
      <Section title={strings.settings.placement}>
        <Panel>
          <ChipsField
            label={strings.settings.opensCage}
            options={labelOptions(strings.settings.prompts)}
            value={placementPrompt}
            onChange={(value) => dispatch(choosePreferences({ placementPrompt: value }))}
          />
        </Panel>
      </Section>
      <DeleteAllButton />
    </ScrollPage>
  );
}
