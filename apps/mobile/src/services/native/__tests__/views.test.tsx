import '../../../i18n';

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, StyleSheet, View } from 'react-native';

import { BarChart } from '../BarChart';
import { DateTimePicker } from '../DateTimePicker';
import { Shimmer } from '../Shimmer';
import { VideoView } from '../VideoView';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'SystemPicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-localize', () => ({ uses24HourClock: () => true }));
jest.mock('react-native-video', () => 'Video');

afterEach(() => jest.restoreAllMocks());

function renderPicker(mode, value) {
  const onConfirm = jest.fn();
  render(
    <DateTimePicker
      mode={mode}
      title="Shoot"
      value={value}
      isVisible
      onConfirm={onConfirm}
      onDismiss={jest.fn()}
    />,
  );
  return onConfirm;
}

test('the iOS picker confirms the picked date on Done', () => {
  const onConfirm = renderPicker('date', '2027-06-12');
  fireEvent(
    screen.UNSAFE_getByType('SystemPicker'),
    'valueChange',
    {},
    new Date('2027-06-14T12:00:00Z'),
  );
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onConfirm).toHaveBeenCalledWith('2027-06-14');
});

test('the Android dialog returns a wall-clock time unchanged', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onConfirm = renderPicker('time', '01:30');
  const { value, onValueChange } = DateTimePickerAndroid.open.mock.lastCall[0];
  onValueChange({}, value);
  expect(onConfirm).toHaveBeenCalledWith('01:30');
});

test('the video reports its position in seconds', () => {
  const onProgress = jest.fn();
  render(
    <VideoView
      url="https://api.test/a.mp4"
      startSeconds={0}
      onProgress={onProgress}
      onError={jest.fn()}
    />,
  );
  fireEvent(screen.UNSAFE_getByType('Video'), 'progress', { currentTime: 4.5 });
  expect(onProgress).toHaveBeenCalledWith(4.5);
});

test('the chart shows each label and value', () => {
  render(
    <BarChart bars={[{ label: 'Mon', value: 7, isHighlighted: true }]} width={300} height={150} />,
  );
  expect(screen.getByText('Mon')).toBeOnTheScreen();
  expect(screen.getByText('7')).toBeOnTheScreen();
});

test('the shimmer gradient covers the placeholder', () => {
  render(
    <Shimmer>
      <View style={{ height: 10 }} />
    </Shimmer>,
  );
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 100, height: 10 } } });
  const gradient = screen.UNSAFE_getByType('BVLinearGradient');
  expect(StyleSheet.flatten(gradient.props.style).position).toBe('absolute');
});
