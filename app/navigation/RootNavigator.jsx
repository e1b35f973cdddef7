import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';

import TabNavigator from './TabNavigator';
import { linking } from './linking';
import ActivityScreen from '../components/activities/ActivityScreen';
import CreateActivityScreen from '../components/activities/CreateActivityScreen';
import MyActivitiesScreen from '../components/activities/MyActivitiesScreen';
import OnboardingScreen from '../components/auth/OnboardingScreen';
import SignInScreen from '../components/auth/SignInScreen';
import CreditsScreen from '../components/profile/CreditsScreen';
import PersonScreen from '../components/profile/PersonScreen';
import { answerWaiting, standingOf, useSession } from '../stores/session';
import { colors } from '../theme';

const Stack = createNativeStackNavigator();
const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.page },
};
const documentTitle = { formatter: () => 'Travel Buddy' };

/** Leaving a step without finishing it drops the action that was waiting for it. */
const backingOutAs = (standing) => ({
  beforeRemove() {
    if (standingOf(useSession.getState()) === standing) answerWaiting(false);
  },
});

export default function RootNavigator() {
  const navigation = useNavigationContainerRef();
  const [isReady, setReady] = useState(false);
  const standing = useSession(standingOf);
  const isWaiting = useSession((session) => session.waiting.length > 0);

  useEffect(() => {
    if (isReady && standing === 'newcomer') navigation.navigate('Onboarding');
  }, [navigation, isReady, standing]);

  useEffect(() => {
    if (!isReady || !isWaiting) return;
    if (standing === 'member') answerWaiting(true);
    else navigation.navigate(standing === 'guest' ? 'SignIn' : 'Onboarding');
  }, [navigation, isReady, isWaiting, standing]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      linking={linking}
      documentTitle={documentTitle}
      onReady={() => setReady(true)}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Activity" component={ActivityScreen} />
        <Stack.Screen name="CreateActivity" component={CreateActivityScreen} />
        <Stack.Screen name="MyActivities" component={MyActivitiesScreen} />
        <Stack.Screen name="Person" component={PersonScreen} />
        <Stack.Screen name="Credits" component={CreditsScreen} />
        {/* Each exists only while it is needed, so finishing it returns to the screen beneath. */}
        {standing === 'guest' && (
          <Stack.Screen name="SignIn" component={SignInScreen} listeners={backingOutAs('guest')} />
        )}
        {standing === 'newcomer' && (
          <Stack.Screen
            name="Onboarding"
            component={OnboardingScreen}
            listeners={backingOutAs('newcomer')}
          />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
