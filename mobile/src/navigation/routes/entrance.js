import RecoverScreen from '../../screens/auth/RecoverScreen.js';
import SignInScreen from '../../screens/auth/SignInScreen.js';
import SignUpScreen from '../../screens/auth/SignUpScreen.js';
import CreateHouseholdScreen from '../../screens/household/CreateHouseholdScreen.js';
import JoinScreen from '../../screens/household/JoinScreen.js';
import WelcomeScreen from '../../screens/household/WelcomeScreen.js';

export const guestRoutes = {
  SignIn: { path: 'sign-in', screen: SignInScreen },
  SignUp: { path: 'sign-up', screen: SignUpScreen },
  Recover: { path: 'recover', screen: RecoverScreen },
};

export const onboardingRoutes = {
  Welcome: { path: 'welcome', screen: WelcomeScreen },
  CreateHousehold: { path: 'welcome/create', screen: CreateHouseholdScreen },
  Join: { path: 'welcome/join', screen: JoinScreen },
};
