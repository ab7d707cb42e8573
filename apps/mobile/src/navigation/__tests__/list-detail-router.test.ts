import { CommonActions } from '@react-navigation/native';

import { createListDetailRouter } from '../list-detail-router';

const config = {
  routeNames: ['List', 'Contact', 'Project'],
  routeParamList: {},
  routeGetIdList: {},
};
const router = createListDetailRouter({});

function navigateFromRoute(state, sourceIndex, name) {
  const action = { ...CommonActions.navigate(name), source: state.routes[sourceIndex].key };
  return router.getStateForAction(state, action, config);
}

const stateWithContact = navigateFromRoute(router.getInitialState(config), 0, 'Contact');

test('a detail opened from the list replaces the open detail', () => {
  const { routes } = navigateFromRoute(stateWithContact, 0, 'Project');
  expect(routes.map((route) => route.name)).toEqual(['List', 'Project']);
});

test('a detail opened from a detail is pushed', () => {
  const { routes } = navigateFromRoute(stateWithContact, 1, 'Project');
  expect(routes.map((route) => route.name)).toEqual(['List', 'Contact', 'Project']);
});

test('an editor is left to the parent navigator', () => {
  expect(navigateFromRoute(stateWithContact, 0, 'ContactEditor')).toBeNull();
});
