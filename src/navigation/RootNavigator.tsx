import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';
import { useAppSelector } from '../hooks/useAppStore';
import { AboutScreen } from '../screens/AboutScreen';
import { AppLockScreen } from '../screens/AppLockScreen';
import { BackupScreen } from '../screens/BackupScreen';
import { CalendarScreen } from '../screens/CalendarScreen';
import { JobEditorScreen } from '../screens/JobEditorScreen';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { PeriodDetailScreen } from '../screens/PeriodDetailScreen';
import { PlannedReviewScreen } from '../screens/PlannedReviewScreen';
import { ShiftEditorScreen } from '../screens/ShiftEditorScreen';
import { TaxProfileScreen } from '../screens/TaxProfileScreen';
import { TaxTablesScreen } from '../screens/TaxTablesScreen';
import { TimesheetScreen } from '../screens/TimesheetScreen';
import { YearSummaryScreen } from '../screens/YearSummaryScreen';
import { selectIsOnboarded } from '../store/selectors/records';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** No route uses a modal presentation, because a native modal would draw above the Lock screen. */
export function RootNavigator(): ReactElement {
  const isOnboarded = useAppSelector(selectIsOnboarded);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isOnboarded ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="JobEditor" component={JobEditorScreen} />
          <Stack.Screen name="ShiftEditor" component={ShiftEditorScreen} />
          <Stack.Screen name="PeriodDetail" component={PeriodDetailScreen} />
          <Stack.Screen name="Calendar" component={CalendarScreen} />
          <Stack.Screen name="PlannedReview" component={PlannedReviewScreen} />
          <Stack.Screen name="YearSummary" component={YearSummaryScreen} />
          <Stack.Screen name="TaxProfile" component={TaxProfileScreen} />
          <Stack.Screen name="TaxTables" component={TaxTablesScreen} />
          <Stack.Screen name="AppLock" component={AppLockScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="Timesheet" component={TimesheetScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
