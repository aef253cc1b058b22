import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import type {AuthRoutes} from './routes';
import {CodeScreen} from './screens/CodeScreen';
import {InvitationScreen} from './screens/InvitationScreen';
import {JoinScreen} from './screens/JoinScreen';
import {RegisterScreen} from './screens/RegisterScreen';
import {ResetPasswordScreen} from './screens/ResetPasswordScreen';
import {SignInScreen} from './screens/SignInScreen';

const Stack = createNativeStackNavigator<AuthRoutes>();

export function AuthNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Register" component={RegisterScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
      <Stack.Screen name="Join" component={JoinScreen} />
      <Stack.Screen name="Invitation" component={InvitationScreen} />
    </Stack.Navigator>
  );
}
