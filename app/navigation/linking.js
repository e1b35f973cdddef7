import { serverUrl } from '../platform/serverUrl';

export const linking = {
  prefixes: ['travelbuddy://', serverUrl],
  config: {
    // Puts the tabs under any linked screen, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Explore: '', Map: 'map', Profile: 'profile' } },
      CreateActivity: 'activities/new',
      Activity: 'activities/:id',
      MyActivities: 'my-activities',
      Person: 'people/:id',
      SignIn: 'sign-in',
      Onboarding: 'welcome',
      Credits: 'credits',
    },
  },
};
