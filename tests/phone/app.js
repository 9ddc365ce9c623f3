import './mocks';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { disk } from './fileSystem';

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  disk.clear();
  await AsyncStorage.clear();
});

/** Lets writes, screen transitions and haptic pulses finish. */
const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));

export async function openApp() {
  render(<App />);
  await settle();
}

export async function restartApp() {
  screen.unmount();
  await openApp();
}

export async function tap(label) {
  fireEvent.press(screen.getByLabelText(label));
  await settle();
}

export async function fillIn(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}
