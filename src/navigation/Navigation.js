import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import HandScannerHost from '../screens/shared/scanning/keyboard/HandScannerHost';
import ForgotPassword from '../screens/shared/sign-in/ForgotPassword';
import SignIn from '../screens/shared/sign-in/SignIn';
import { colors } from '../theme';
import * as admin from './adminScreens';
import * as agent from './agentScreens';
import { guarded } from './ScreenGuard';
import PhoneStatusProvider from './PhoneStatusProvider';
import { keepPlace, lastPlace } from './place';
import RoleTabs from './RoleTabs';
import * as shared from './sharedScreens';

const Stack = createNativeStackNavigator();

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page },
};

const screensOf = ({ tabs, screens }) => ({
  Tabs: () => <RoleTabs tabs={tabs} />,
  ...screens,
  ...shared.screens,
});

const SCREENS = { admin: screensOf(admin), agent: screensOf(agent) };
const SIGNED_OUT = { SignIn, ForgotPassword };

const screenOptions = ({ route }) => ({
  headerShown: false,
  animation: shared.SLIDING_UP.includes(route.name)
    ? 'slide_from_bottom'
    : 'default',
});

export default function Navigation({ user, resume }) {
  const navigator = useNavigationContainerRef();
  const screens = user ? SCREENS[user.role] : SIGNED_OUT;

  return (
    <PhoneStatusProvider user={user} navigator={navigator}>
      <NavigationContainer
        ref={navigator}
        theme={theme}
        documentTitle={{ enabled: false }}
        initialState={resume ? lastPlace() : undefined}
        onStateChange={user ? keepPlace : undefined}
      >
        <Stack.Navigator screenLayout={guarded} screenOptions={screenOptions}>
          {Object.entries(screens).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
      <HandScannerHost />
    </PhoneStatusProvider>
  );
}
