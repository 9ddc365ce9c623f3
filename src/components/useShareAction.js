import { useState } from 'react';
import { Platform } from 'react-native';
import { useDispatch } from 'react-redux';
import { shareMessage } from '../redux';
import { strings } from '../strings';
import { ActionButton } from './buttons';
import { ChipsField } from './forms/ChipsField';
import { Sheet } from './overlays/Sheet';
import { Body } from './Typography';

// A browser has no share sheet to rely on, so there the message is copied.
const COPIES = Platform.OS === 'web';

function MessageSheet({ label, choiceLabel, options, messageFor, onClose }) {
  const dispatch = useDispatch();
  const [choice, setChoice] = useState(options[0].value);
  const [sent, setSent] = useState(null);
  const message = messageFor(choice);
  const send = async () => (await dispatch(shareMessage(message))) && setSent(message);
  const copyLabel = sent === message ? strings.summary.copied : strings.summary.copy;
  const footer = (
    <ActionButton
      testID="confirm"
      mode="contained"
      label={COPIES ? copyLabel : strings.summary.send}
      onPress={send}
    />
  );
  return (
    <Sheet title={label} {...{ footer, onClose }}>
      {options.length > 1 && (
        <ChipsField label={choiceLabel} options={options} value={choice} onChange={setChoice} />
      )}
      <Body selectable testID="message">
        {message}
      </Body>
    </Sheet>
  );
}

/**
 * Shares `messageFor(value)` as text, for the one of `options` that the user picks under
 * `choiceLabel`. Gives the `action` for a Page's header, and the `sheet` to render in that page.
 */
export function useShareAction(sharing) {
  const { label, options, messageFor } = sharing;
  const dispatch = useDispatch();
  const [isOpen, setOpen] = useState(false);
  const onPress = () =>
    COPIES || options.length > 1
      ? setOpen(true)
      : dispatch(shareMessage(messageFor(options[0].value)));
  return {
    action: { icon: 'share-variant', text: strings.common.share, label, onPress },
    sheet: isOpen && <MessageSheet {...sharing} onClose={() => setOpen(false)} />,
  };
}
