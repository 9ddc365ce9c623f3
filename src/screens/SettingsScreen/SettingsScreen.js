import {
  BenchmarkChoice,
  Caption,
  Column,
  GuideButton,
  Heading,
  ImportButton,
  Panel,
  ScrollPage,
} from '../../components';
import { strings } from '../../strings';
import { DeleteAllButton } from './DeleteAllButton';
import { ExportButtons } from './ExportButtons';
import { SeasonList } from './SeasonList';

export function SettingsScreen() {
  return (
    <ScrollPage title={strings.settings.title}>
      <Column>
        <Heading>{strings.settings.seasons}</Heading>
        <SeasonList />
      </Column>
      <Column>
        <Heading>{strings.settings.benchmarks}</Heading>
        <Panel>
          <BenchmarkChoice />
        </Panel>
        <GuideButton />
      </Column>
      <Column>
        <Heading>{strings.settings.data}</Heading>
        <Caption>{strings.settings.privacy}</Caption>
        <ExportButtons />
        <ImportButton />
        <DeleteAllButton />
      </Column>
    </ScrollPage>
  );
}
