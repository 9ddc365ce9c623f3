import { memo } from 'react';
import { Body, Caption, Column, Heading, Panel, Strong } from '../../components';
import { ShotPictures } from './pictures/ShotPictures';
import { page } from './prose/page';

export const Start = memo(function Start() {
  return (
    <Column testID="guide-start">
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
    </Column>
  );
});
