import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabBar } from '../components';
import { guarded } from './ScreenGuard';

const Tab = createBottomTabNavigator();

export default function RoleTabs({ tabs }) {
  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenLayout={guarded}
      screenOptions={{ headerShown: false }}
    >
      {Object.entries(tabs).map(([name, { component, icon }]) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ icon }}
        />
      ))}
    </Tab.Navigator>
  );
}
