import {
  createNavigatorFactory,
  StackActions,
  useLocale,
  useNavigationBuilder,
} from '@react-navigation/native';
import type {
  ParamListBase,
  StackActionHelpers,
  StackNavigationState,
  StackRouterOptions,
} from '@react-navigation/native';
import { StackView } from '@react-navigation/stack';
import type { StackNavigationEventMap, StackNavigationOptions } from '@react-navigation/stack';
import type { ReactNode } from 'react';

import { useIsWide } from '../hooks/useLayout';
import { PaneContext, type Pane } from '../hooks/usePane';
import { screensWithoutTabBar } from './feature-routes';
import { createListDetailRouter } from './list-detail-router';
import { ListDetailLayout, type DetailPresentation } from './ListDetailLayout';
import { openSection } from './navigation-actions';
import { NothingSelected } from './NothingSelected';
import { renderScreenBoundary } from './ScreenBoundary';
import type { AppSection } from './sections';

const FIRST_DETAIL_BACK_CONTROLS = { cover: 'back', pane: 'none', panel: 'close' } as const;

function buildScreenOptions(presentation: DetailPresentation): StackNavigationOptions {
  return {
    headerShown: false,
    animation: presentation === 'pane' ? 'none' : 'slide_from_right',
    cardOverlayEnabled: false,
    cardStyle: { flex: 1 },
    ...(presentation === 'pane' && { gestureEnabled: false }),
  };
}

interface ListDetailNavigatorProps {
  section: AppSection;
  children: ReactNode;
}

/** The stack of one tab. Its first route is the list; the others are details. */
function ListDetailNavigator({ section, children }: ListDetailNavigatorProps) {
  const { direction } = useLocale();
  const isWide = useIsWide();
  const presentation = isWide ? section.detailStyle : 'cover';
  const { state, describe, descriptors, navigation, render } = useNavigationBuilder<
    StackNavigationState<ParamListBase>,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    StackNavigationOptions,
    StackNavigationEventMap
  >(createListDetailRouter, {
    children,
    initialRouteName: section.name,
    screenLayout: renderScreenBoundary,
    screenOptions: buildScreenOptions(presentation),
  });

  function getPane(routeName: string, index: number): Pane {
    const hasTabBar = !isWide && !screensWithoutTabBar.has(routeName);
    if (index === 0) {
      const backControl = !isWide && section.isInMore ? 'back' : 'none';
      return { backControl, hasTabBar, goBack: () => openSection('More') };
    }
    const backControl = index === 1 ? FIRST_DETAIL_BACK_CONTROLS[presentation] : 'back';
    return {
      backControl,
      hasTabBar,
      isBesideList: isWide,
      goBack: () => navigation.dispatch(StackActions.pop()),
    };
  }

  const screens = state.routes.map((route, index) => (
    <PaneContext key={route.key} value={getPane(route.name, index)}>
      {descriptors[route.key]?.render()}
    </PaneContext>
  ));
  // The list is rendered outside the stack, where it stays usable beside a detail. Its card in
  // the stack is empty and transparent.
  const detailDescriptors = { ...descriptors };
  state.routes.forEach(({ key }, index) => {
    const descriptor = descriptors[key];
    if (descriptor)
      detailDescriptors[key] = { ...descriptor, render: () => <>{index > 0 && screens[index]}</> };
  });

  return render(
    <ListDetailLayout
      presentation={presentation}
      hasDetail={state.index > 0}
      list={screens[0]}
      placeholder={<NothingSelected section={section} />}
      detail={
        <StackView
          direction={direction}
          state={state}
          describe={describe}
          descriptors={detailDescriptors}
          navigation={navigation}
        />
      }
    />,
  );
}

export const ListDetail = createNavigatorFactory(ListDetailNavigator)();
