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

const say = strings.settings;

export function SettingsScreen() {
  return (
    <ScrollPage title={say.title}>
      <Column>
        <Heading>{say.seasons}</Heading>
        <SeasonList />
      </Column>
      <Column>
        <Heading>{say.benchmarks}</Heading>
        <Panel>
          <BenchmarkChoice />
        </Panel>
        <GuideButton />
      </Column>
      <Column>
        <Heading>{say.data}</Heading>
        <Caption>{say.privacy}</Caption>
        <ExportButtons />
        <ImportButton />
        <DeleteAllButton />
      </Column>
    </ScrollPage>
  );
}
