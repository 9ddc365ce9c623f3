import { describeOn, prepareGame, settle, tap, tapAll, unfold } from './app';
import nativeDatePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import nativeTimePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { act, screen } from '@testing-library/react-native';

const FIELD = /^Date and time:/;
const EVENING = new Date(2026, 3, 11, 23, 30).getTime();

async function expectGameAtEvening() {
  await tapAll('Start game', 'Leave');
  expect(screen.getByText('Apr 11, 2026, 11:30 PM')).toBeOnTheScreen();
}

const fieldLabel = () => screen.getByLabelText(FIELD).props.accessibilityLabel;

beforeEach(async () => {
  await prepareGame();
  await unfold();
});

describeOn('android', "Android's dialogs", () => {
  const noon = new Date(2026, 3, 11, 12).getTime();
  beforeEach(() => {
    nativeDatePicker.open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp: noon });
  });

  test('ask for the day and then for the time on that day', async () => {
    nativeTimePicker.open.mockResolvedValueOnce({ action: 'timeSetAction', timestamp: EVENING });
    await tap(FIELD);
    expect(nativeTimePicker.open).toHaveBeenCalledWith(expect.objectContaining({ value: noon }));
    await expectGameAtEvening();
  });

  test('change nothing when canceled', async () => {
    const before = fieldLabel();
    nativeTimePicker.open.mockResolvedValueOnce({ action: 'dismissedAction' });
    await tap(FIELD);
    expect(fieldLabel()).toBe(before);
  });
});

describeOn('ios', "iOS's wheels", () => {
  async function turnWheels() {
    await tap(FIELD);
    const wheels = screen.UNSAFE_getByType('RNDateTimePicker');
    expect(wheels.props.mode).toBe('datetime');
    act(() => wheels.props.onChange({ nativeEvent: { timestamp: EVENING } }));
    await settle();
  }

  test('set the day and time on Done', async () => {
    await turnWheels();
    await tap('Done');
    await expectGameAtEvening();
  });

  test('change nothing when closed', async () => {
    const before = fieldLabel();
    await turnWheels();
    await tap('Close');
    expect(fieldLabel()).toBe(before);
  });
});
