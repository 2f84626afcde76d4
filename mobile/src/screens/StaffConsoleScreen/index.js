import { useState } from 'react';
import { View } from 'react-native';
import { Screen } from '../../components/layout';
import { FilterBar } from '../../components/staff/FilterBar';
import { ChipGroup, TextButton } from '../../components/ui';
import { RouteName } from '../../constants/routeNames';
import { QueueName } from '../../constants/staffLabels';
import { useStaffQueue } from '../../hooks/staff/useStaffQueries';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { listQueueOptions } from '../../utils/staff/staffQueue';
import { QueueList } from './components/QueueList';
import { useStyles } from './StaffConsoleScreen.styles';

export function StaffConsoleScreen() {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [queueName, setQueueName] = useState(QueueName.PROFILES);
  const query = useStaffQueue(queueName);
  const toolsButton = (
    <View style={styles.headerAction}>
      <TextButton label="Tools" onPress={() => navigation.navigate(RouteName.STAFF_TOOLS)} />
    </View>
  );

  return (
    <Screen title="Staff console" headerAction={toolsButton} query={query}>
      <FilterBar>
        <ChipGroup
          label="Queue"
          options={listQueueOptions(query.counts)}
          value={queueName}
          onChange={setQueueName}
          isScrolling
        />
      </FilterBar>
      <QueueList key={queueName} queueName={queueName} query={query} />
    </Screen>
  );
}
