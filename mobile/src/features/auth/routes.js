import { CreateAccountScreen } from './screens/CreateAccountScreen';
import { ForgotPasswordScreen } from './screens/ForgotPasswordScreen';
import { ResetPasswordScreen } from './screens/ResetPasswordScreen';
import { RoleChoiceScreen } from './screens/RoleChoiceScreen';
import { SignInScreen } from './screens/SignInScreen';

export const authRoutes = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'RoleChoice', component: RoleChoiceScreen },
  { name: 'CreateAccount', component: CreateAccountScreen },
  { name: 'ForgotPassword', component: ForgotPasswordScreen },
  { name: 'ResetPassword', component: ResetPasswordScreen },
];
