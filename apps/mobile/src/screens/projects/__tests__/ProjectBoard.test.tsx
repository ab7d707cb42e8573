import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { scrollTo } from 'react-native-reanimated';

import {
  advanceTime,
  launchSignedInApp,
  PHONE_SIZE,
  resizeWindow,
  showSection,
  TABLET_SIZE,
} from '../../../__tests__/support/render-app';
import {
  buildPage,
  createTestServer,
  getRequestBodies,
} from '../../../__tests__/support/test-server';
import { emitServerEvent } from '../../../__tests__/support/test-socket';
import { pressButton } from '../../../__tests__/support/user-actions';
import { applyMove } from '../../../api/board-updates';
import {
  dragCedarTo,
  endGesture,
  geometry,
  getCardCenter,
  getTitles,
  liftCedar,
  movePointer,
  showBoard,
} from './board-actions';
import { buildBoard, buildCard, buildProject } from './project-fixtures';

const EDITING_CELL = { x: 150, y: 70 };
const MOVE_PATH = '/projects/Cedar/move';
let server;
let services;
let serverBoard;

const mockHandleCommit = jest.fn();

// Wraps the app's root view in a profiler, which reports every React commit below it.
jest.mock('react-native-gesture-handler', () => {
  const { Profiler } = jest.requireActual('react');
  const library = jest.requireActual('react-native-gesture-handler');
  const GestureHandlerRootView = (props) => (
    <Profiler id="root" onRender={mockHandleCommit}>
      <library.GestureHandlerRootView {...props} />
    </Profiler>
  );
  return { ...library, GestureHandlerRootView };
});

// Reanimated does not support `scrollTo` in Jest.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  scrollTo: jest.fn(),
}));

beforeEach(async () => {
  serverBoard = buildBoard({ inquiry: ['Atlas', 'Birch', 'Cedar'] });
  server = createTestServer();
  server.onGet('/projects/board').reply(() => [200, serverBoard]);
  server.onPost(MOVE_PATH).reply(({ data }) => {
    serverBoard = applyMove(serverBoard, { project: { id: 'Cedar' }, ...JSON.parse(data) });
    return [200, buildProject('Cedar')];
  });
  services = await launchSignedInApp();
});

describe('dragging', () => {
  beforeEach(showBoard);

  test('a long press lifts the card with haptic feedback', async () => {
    await liftCedar();
    expect(screen.getByTestId('dragged-card', { includeHiddenElements: true })).toHaveTextContent(
      /Cedar/,
    );
    expect(services.haptics.trigger).toHaveBeenCalledWith('lift');
  });

  test('a drop between two cards reorders the column', async () => {
    await dragCedarTo(getCardCenter(1));
    expect(getTitles('inquiry')).toEqual(['Atlas', 'Cedar', 'Birch']);
    expect(getRequestBodies(server, 'post', MOVE_PATH)).toEqual([
      { status: 'inquiry', afterId: 'Atlas' },
    ]);
  });

  test('a drop on the status grid shows before the server answers', async () => {
    server.onPost(MOVE_PATH).reply(() => new Promise(() => {}));
    await dragCedarTo(EDITING_CELL);
    expect(getTitles('editing')).toEqual(['Cedar']);
    expect(screen.getByTestId('column-count-editing')).toHaveTextContent('1');
  });

  test('a card held at the right edge turns one page', async () => {
    await liftCedar();
    scrollTo.mockClear();
    await movePointer({ x: 380, y: 300 });
    await advanceTime();
    expect(scrollTo.mock.calls).toEqual([[expect.anything(), geometry.columnStride, 0, true]]);
  });

  test('Undo returns the card to its previous position', async () => {
    await dragCedarTo(EDITING_CELL);
    await pressButton('Undo');
    await advanceTime();
    expect(getRequestBodies(server, 'post', MOVE_PATH)).toEqual([
      { status: 'editing', afterId: null },
      { status: 'inquiry', afterId: 'Birch' },
    ]);
  });

  test.each([
    ['the system cancels it', EDITING_CELL, State.CANCELLED],
    ['it ends above the board', { x: 150, y: -60 }, State.END],
    ['it ends on its own status', { x: 60, y: 20 }, State.END],
  ])('a drag changes nothing when %s', async (_name, point, endState) => {
    await dragCedarTo(point, endState);
    expect(screen.queryByTestId('dragged-card', { includeHiddenElements: true })).toBeNull();
    expect(server.history.post).toEqual([]);
  });

  test.each([
    ['500', (handler) => handler.reply(500), /went wrong/],
    ['a timeout', (handler) => handler.timeout(), /taking too long/],
    ['403', (handler) => handler.reply(403, { code: 'permission_denied' }), /don’t have access/],
  ])(
    'a move answered with %s returns the card with a message',
    async (_name, setReply, message) => {
      setReply(server.onPost(MOVE_PATH));
      await dragCedarTo(EDITING_CELL);
      expect(screen.getByTestId('toast')).toHaveTextContent(message);
      expect(getTitles('inquiry')).toEqual(['Atlas', 'Birch', 'Cedar']);
      expect(screen.getByTestId('column-count-inquiry')).toHaveTextContent('3');
      expect(screen.getByTestId('column-count-editing')).toHaveTextContent('0');
    },
  );

  test('a realtime update shows only after the drag', async () => {
    await liftCedar();
    serverBoard = buildBoard({ inquiry: ['Dune', 'Atlas', 'Birch', 'Cedar'] });
    emitServerEvent('project:changed');
    await advanceTime();
    expect(getTitles('inquiry')).toEqual(['Atlas', 'Birch', 'Cedar']);

    await movePointer(getCardCenter(1));
    await endGesture();
    expect(getTitles('inquiry')).toEqual(['Dune', 'Atlas', 'Cedar', 'Birch']);
  });

  test('the gesture is disabled while offline', async () => {
    services.network.emit(false);
    await advanceTime();
    expect(getByGestureTestId('board-drag').config.enabled).toBe(false);
  });

  test('moving the pointer renders nothing', async () => {
    await liftCedar();
    await advanceTime();
    const getDraggedStyle = () =>
      screen.getByTestId('dragged-card', { includeHiddenElements: true }).props.jestAnimatedStyle
        .value;
    const initialStyle = getDraggedStyle();
    mockHandleCommit.mockClear();

    for (let y = getCardCenter(2).y; y > EDITING_CELL.y; y -= 50) await movePointer({ x: 150, y });

    expect(getDraggedStyle()).not.toEqual(initialStyle);
    expect(services.haptics.trigger).toHaveBeenCalledWith('selection');
    expect(mockHandleCommit).not.toHaveBeenCalled();
    await endGesture();
    expect(mockHandleCommit).toHaveBeenCalled();
  });
});

test('"Move to…" changes the status without a gesture', async () => {
  await showBoard();
  await pressButton('Actions for Cedar');
  await pressButton('Move to…');
  fireEvent.press(await screen.findByRole('radio', { name: 'Editing' }));
  await advanceTime();
  expect(getTitles('editing')).toEqual(['Cedar']);
});

test('a column loads its next page and keeps it through a refetch', async () => {
  serverBoard = buildBoard({ inquiry: ['Atlas'] }, { inquiry: 'cursor-1' });
  server
    .onGet('/projects', { params: { status: 'inquiry', cursor: 'cursor-1' } })
    .reply(200, buildPage([buildCard('Birch', { status: 'inquiry' })]));
  await showBoard();
  fireEvent(screen.getByTestId('cards-inquiry'), 'endReached');
  await advanceTime();
  serverBoard = buildBoard({ inquiry: ['Dune'] }, { inquiry: 'cursor-1' });
  emitServerEvent('project:changed');
  await advanceTime();
  expect(getTitles('inquiry')).toEqual(['Dune', 'Birch']);
});

test('a link to overdue projects replaces the filters and lists them by due date', async () => {
  server
    .onGet('/projects')
    .reply(200, buildPage([buildCard('Atlas', { dueDate: '2027-01-01', daysOverdue: 3 })]));
  await showBoard();
  await pressButton('Search and filter');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Mine' }));
  await showSection('Projects', { overdue: true });
  await screen.findByText('3 days overdue');
  const { params } = server.history.get.findLast(({ url }) => url === '/projects');
  expect(params).toEqual({ overdue: true, openOnly: true, ordering: 'dueDate' });
});

test('the subtitle of the list totals the projects that match its status filter', async () => {
  server
    .onGet('/projects/board')
    .reply(200, buildBoard({ booked: ['Atlas', 'Birch'], delivered: ['Cedar'] }));
  server.onGet('/projects').reply(200, buildPage([buildCard('Atlas'), buildCard('Birch')]));
  await showBoard();
  expect(screen.getByText('3 projects · £3,000')).toBeOnTheScreen();
  await pressButton('Show as a list');
  expect(screen.getByText('2 projects · £2,000')).toBeOnTheScreen();
  await pressButton(/^Status:/);
  fireEvent.press(screen.getByRole('radio', { name: 'Delivered' }));
  expect(await screen.findByText('1 project · £1,000')).toBeOnTheScreen();
});

test('resizing across a breakpoint keeps the open project and its unsaved input', async () => {
  server.onGet('/projects/Birch').reply(200, buildProject('Birch'));
  await showBoard();
  fireEvent.press(screen.getByText('Birch'));
  fireEvent.changeText(await screen.findByLabelText('Add a deliverable'), 'Drone reel');
  for (const size of [TABLET_SIZE, PHONE_SIZE]) {
    resizeWindow(size);
    await advanceTime();
    expect(screen.getByRole('heading', { name: 'Birch' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Add a deliverable')).toHaveDisplayValue('Drone reel');
  }
});
