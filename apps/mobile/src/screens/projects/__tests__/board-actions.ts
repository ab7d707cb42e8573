import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, showSection } from '../../../__tests__/support/render-app';
import { computeGeometry, getSlotPosition } from '../board/board-geometry';

const BOARD_LAYOUT = { width: 390, height: 640 };
export const geometry = computeGeometry(BOARD_LAYOUT.width, BOARD_LAYOUT.height, true, 1);

export async function showBoard() {
  await showSection('Projects');
  fireEvent(await screen.findByTestId('project-board'), 'layout', {
    nativeEvent: { layout: BOARD_LAYOUT },
  });
  await advanceTime();
}

export function getCardCenter(index) {
  const { x, y } = getSlotPosition(
    geometry,
    { horizontal: 0, vertical: [] },
    { columnIndex: 0, index },
  );
  return { x: x + 140, y: y + geometry.cardHeight / 2 };
}

// `fireGestureHandler` always ends the gesture, and these tests assert in the middle of one.
async function emitGestureEvent(name, event) {
  const { handlerTag } = getByGestureTestId('board-drag');
  await act(async () => DeviceEventEmitter.emit(name, { handlerTag, ...event }));
  await advanceTime(16);
}

export function liftCedar() {
  return emitGestureEvent('onGestureHandlerStateChange', {
    oldState: State.BEGAN,
    state: State.ACTIVE,
    ...getCardCenter(2),
  });
}

export function movePointer(point) {
  return emitGestureEvent('onGestureHandlerEvent', { state: State.ACTIVE, ...point });
}

export async function endGesture(state = State.END) {
  await emitGestureEvent('onGestureHandlerStateChange', { oldState: State.ACTIVE, state });
  await advanceTime();
}

export async function dragCedarTo(point, endState) {
  await liftCedar();
  await movePointer(point);
  await endGesture(endState);
}

export function getTitles(status) {
  return within(screen.getByTestId(`column-${status}`))
    .queryAllByText(/^(Atlas|Birch|Cedar|Dune)$/)
    .map((element) => element.props.children);
}
