import { Fragment, useState } from 'react';
import { ActionButton, Body, Sheet, Strong } from '../../components';
import { GgsBreakdown } from '../../components/GgsBreakdown';
import { strings } from '../../strings';

/** Opens each goalie's GGS line by line. */
export function WhyThisGgs({ goalies, onExplain }) {
  const [isOpen, setOpen] = useState(false);
  const openGuide = () => {
    setOpen(false);
    onExplain('ggs', goalies[0]);
  };
  return (
    <>
      <ActionButton
        mode="text"
        icon="help-circle-outline"
        label={strings.detail.whyGgs}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={strings.detail.whyGgs}
          onClose={() => setOpen(false)}
          footer={<ActionButton label={strings.detail.ggsInGuide} onPress={openGuide} />}
        >
          <Body>{strings.detail.ggsIntro}</Body>
          {goalies.map(({ key, title, stats }) => (
            <Fragment key={key}>
              <Strong>{title}</Strong>
              <GgsBreakdown stats={stats} />
            </Fragment>
          ))}
        </Sheet>
      )}
    </>
  );
}
