import '../../../i18n';

import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { rootController } from '../../../__tests__/support/TestModal';
import { pressButton } from '../../../__tests__/support/user-actions';
import { requestConfirmation, resolveConfirmation } from '../../../stores/confirmation-store';
import { OverlayHost } from '../OverlayHost';
import { Sheet } from '../Sheet';
import { TRANSITION_TIMEOUT_MS } from '../useModalPresentation';

const FRAME_MS = 50;
const CONFIRMATION = { title: 'Delete Amara?', message: '', confirmLabel: 'Delete' };

function Sheets({ visibleTitles, onHidden = undefined }) {
  const getProps = (title) => ({ title, isVisible: visibleTitles.includes(title), onClose() {} });
  return (
    <>
      <Sheet {...getProps('First')} onHidden={onHidden}>
        <Sheet {...getProps('Nested')}>{null}</Sheet>
      </Sheet>
      <Sheet {...getProps('Second')}>{null}</Sheet>
      <OverlayHost />
    </>
  );
}

/** Renders between timers. The default is too short for `TRANSITION_TIMEOUT_MS` to take effect. */
async function advanceFrames(durationMs = TRANSITION_TIMEOUT_MS - 2 * FRAME_MS) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_MS)
    await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
}

async function showSheets(visibleTitles, onHidden = undefined) {
  screen.rerender(<Sheets visibleTitles={visibleTitles} onHidden={onHidden} />);
  await advanceFrames();
}

function getShownTitles() {
  return screen.queryAllByRole('heading').map((heading) => heading.props.children);
}

beforeEach(() => void render(<Sheets visibleTitles={[]} />));
afterEach(() => {
  jest.restoreAllMocks();
  act(() => resolveConfirmation(false));
});

test('of two sibling sheets that open together, one is shown', async () => {
  await showSheets(['First', 'Second']);
  expect(getShownTitles()).toEqual(['First']);
});

test('a waiting sheet opens once its sibling has closed', async () => {
  await showSheets(['First', 'Second']);
  await showSheets(['Second']);
  expect(getShownTitles()).toEqual(['Second']);
});

test('a nested sheet opens over the sheet that encloses it', async () => {
  await showSheets(['First', 'Nested']);
  expect(getShownTitles()).toEqual(['First', 'Nested']);
});

test('closing a sheet closes the sheet that it encloses first', async () => {
  await showSheets(['First', 'Nested']);
  await showSheets(['Nested']);
  expect(getShownTitles()).toEqual([]);
});

test('onHidden runs once, when the root controller can present a system sheet', async () => {
  const getPresentedController = jest.fn(() => rootController.presented);
  await showSheets(['First']);
  await showSheets([], getPresentedController);
  await advanceFrames();
  expect(getPresentedController.mock.results).toEqual([{ type: 'return', value: null }]);
});

test('on Android, onHidden runs after the exit animation', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const handleHidden = jest.fn();
  await showSheets(['First']);
  await showSheets([], handleHidden);
  expect(handleHidden).toHaveBeenCalledTimes(1);
});

test('a sheet that is reopened during its dismissal is shown again', async () => {
  await showSheets(['First']);
  screen.rerender(<Sheets visibleTitles={[]} />);
  await showSheets(['First']);
  expect(getShownTitles()).toEqual(['First']);
});

test('a sheet that was refused under a system sheet opens after it', async () => {
  rootController.presented = 'share sheet';
  await showSheets(['First']);
  rootController.presented = null;
  await advanceFrames(TRANSITION_TIMEOUT_MS);
  expect(getShownTitles()).toEqual(['First']);
});

test('a confirmation is shown again after the sheet under it closes', async () => {
  await showSheets(['First']);
  act(() => void requestConfirmation(CONFIRMATION));
  await advanceFrames();
  await showSheets([]);
  expect(getShownTitles()).toEqual([CONFIRMATION.title]);
});

test('an answer survives the unmounting of the sheet under the confirmation', async () => {
  const handleAnswer = jest.fn();
  await showSheets(['First']);
  act(() => void requestConfirmation(CONFIRMATION).then(handleAnswer));
  await pressButton(CONFIRMATION.confirmLabel);
  screen.rerender(<OverlayHost />);
  await advanceFrames();
  expect(handleAnswer).toHaveBeenCalledWith(true);
});
