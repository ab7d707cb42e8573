import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PageBackground } from '../components';
import { IsTabSelectedContext } from '../hooks/useIsTabSelected';
import { useIsWide } from '../hooks/useLayout';
import { detailScreens, sectionScreens } from './feature-routes';
import { FloatingTabBar } from './FloatingTabBar';
import { ListDetail } from './ListDetailNavigator';
import { getTabName, SECTIONS, type AppSection } from './sections';
import { Sidebar } from './Sidebar';

const Tabs = createBottomTabNavigator();

function SectionStack({ section }: { section: AppSection }) {
  // Unlike `useIsFocused`, this stays true under an editor, where a tablet still shows the tab.
  const isSelected = useNavigationState(
    ({ routes, index }) => routes[index]?.name === getTabName(section.name),
  );
  return (
    <IsTabSelectedContext value={isSelected}>
      <ListDetail.Navigator section={section}>
        <ListDetail.Screen name={section.name} component={sectionScreens[section.name]} />
        {Object.entries(detailScreens).map(([name, component]) => (
          <ListDetail.Screen key={name} name={name} component={component} />
        ))}
      </ListDetail.Navigator>
    </IsTabSelectedContext>
  );
}

/** Every tab is registered, so that a link to a forbidden one shows the access message. */
export function MainTabs() {
  const isWide = useIsWide();
  const { right } = useSafeAreaInsets();
  return (
    <View style={[styles.container, { paddingRight: right }]}>
      <PageBackground />
      <Tabs.Navigator
        backBehavior="history"
        tabBar={(props) => (isWide ? <Sidebar {...props} /> : <FloatingTabBar {...props} />)}
        screenOptions={{
          headerShown: false,
          tabBarPosition: isWide ? 'left' : 'bottom',
        }}
      >
        {SECTIONS.map((section) => (
          <Tabs.Screen key={section.name} name={getTabName(section.name)}>
            {() => <SectionStack section={section} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
