import { Fragment, useState } from 'react';
import { useSelector } from 'react-redux';
import { ActionButton, Body, Sheet, Strong } from '../../components';
import { selectChosenBenchmark } from '../../redux';
import { strings } from '../../strings';
import { GgsBreakdown } from './GgsBreakdown';

/** Opens each goalie's GGS line by line. */
export function WhyThisGgs({ teamId, goalies, onExplain }) {
  const benchmark = useSelector((state) => selectChosenBenchmark(state, teamId));
  const [isOpen, setOpen] = useState(false);
  const openGuide = () => {
    setOpen(false);
    onExplain('ggs');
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
          {benchmark && <Body>{strings.detail.ggsMark(benchmark)}</Body>}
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
