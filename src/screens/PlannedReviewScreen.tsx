import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { ShiftRow } from '../components/shifts/ShiftRow';
import { Button } from '../components/ui/Button';
import { ListCard } from '../components/ui/Card';
import { Chip } from '../components/ui/Chip';
import { EmptyState } from '../components/ui/EmptyState';
import { Icon } from '../components/ui/Icon';
import { layoutStyles } from '../components/ui/layoutStyles';
import { Notice } from '../components/ui/Notice';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import type { Shift } from '../engine/records';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useAppSelector } from '../hooks/useAppStore';
import { useListContentStyle } from '../hooks/useListContentStyle';
import { usePressThrottle } from '../hooks/usePressThrottle';
import { useScrollEdge } from '../hooks/useScrollEdge';
import { useShiftActions } from '../hooks/useShiftActions';
import { useShiftNavigation } from '../hooks/useShiftNavigation';
import { formatDate } from '../lib/dateFormat';
import { joinDetails } from '../lib/text';
import { selectPastPlannedShifts } from '../store/selectors/home';
import { selectJobsById, selectToday } from '../store/selectors/records';

export function PlannedReviewScreen(): ReactElement {
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  const shifts = useAppSelector(selectPastPlannedShifts);
  const jobsById = useAppSelector(selectJobsById);
  const contentStyle = useListContentStyle('stack');
  const scrollEdgeProps = useScrollEdge();
  const { markWorked, deleteWithUndo } = useShiftActions();
  const { openShift } = useShiftNavigation();
  const throttlePress = usePressThrottle();

  function renderShift({ item: shift }: { item: Shift }): ReactElement {
    const dateText = formatDate(shift.date, 'monthDay', today);
    return (
      <ListCard>
        <ShiftRow
          shift={shift}
          context={joinDetails(dateText, jobsById.get(shift.jobId)?.name)}
          onPress={() => openShift({ ...shift, status: 'worked' })}
        />
        <View style={[layoutStyles.listRow, layoutStyles.chipRow]}>
          <Chip
            isStretched
            label="Didn’t work"
            accessibleLabel={`Didn’t work ${dateText}`}
            leading={<Icon name="close" size={18} color="error" />}
            onPress={() => throttlePress(() => deleteWithUndo([shift]))}
          />
          <Chip
            isStretched
            label="I worked it"
            accessibleLabel={`I worked it, ${dateText}`}
            leading={<Icon name="check" size={18} color="success" />}
            onPress={() => throttlePress(() => markWorked([shift]))}
          />
        </View>
      </ListCard>
    );
  }

  return (
    <Screen
      header={<ScreenHeader title="Review planned shifts" />}
      isScrollable={false}
      footer={shifts.length === 0 && <Button label="Done" onPress={navigation.goBack} />}
    >
      <FlatList
        {...scrollEdgeProps}
        data={shifts}
        renderItem={renderShift}
        contentContainerStyle={[contentStyle, layoutStyles.column]}
        ListHeaderComponent={
          shifts.length > 0 ? (
            <Notice>Worked different hours? Tap a shift to change it.</Notice>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            image="check-all"
            tone="success"
            title="You’re all caught up"
            message="No past shift is still marked as planned."
          />
        }
      />
    </Screen>
  );
}
