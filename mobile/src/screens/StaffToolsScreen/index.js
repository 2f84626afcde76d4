import { Screen, ScrollBody } from '../../components/layout';
import { ListCard, ListRow, Section } from '../../components/ui';
import { IMPORT_FORMATS, ImportType } from '../../constants/importFormats';
import { RouteName } from '../../constants/routeNames';
import { useAppNavigation } from '../../hooks/useAppNavigation';

const describeImportTool = (importType) => ({
  icon: 'cloud-upload-outline',
  title: IMPORT_FORMATS[importType].title,
  subtitle: 'From a CSV file',
  routeName: RouteName.STAFF_IMPORT,
  params: { importType },
});

const TOOLS_BY_SECTION = {
  People: [
    {
      icon: 'people-outline',
      title: 'Co-hosts',
      subtitle: 'Find, verify, suspend or reinstate',
      routeName: RouteName.STAFF_COHOSTS,
    },
    {
      icon: 'time-outline',
      title: 'Decision log',
      subtitle: 'Who decided what, and why',
      routeName: RouteName.STAFF_DECISIONS,
    },
  ],
  Towns: [
    {
      icon: 'stats-chart-outline',
      title: 'Town statistics',
      subtitle: 'The figures on each town’s page',
      routeName: RouteName.STAFF_TOWNS,
    },
    describeImportTool(ImportType.TOWN_STATS),
  ],
  Properties: [
    {
      icon: 'home-outline',
      title: 'Unclaimed properties',
      subtitle: 'Add, find or remove one',
      routeName: RouteName.STAFF_PROPERTIES,
    },
    describeImportTool(ImportType.PROPERTIES),
  ],
};

export function StaffToolsScreen() {
  const navigation = useAppNavigation();
  return (
    <Screen title="Staff tools">
      <ScrollBody>
        {Object.entries(TOOLS_BY_SECTION).map(([sectionTitle, tools]) => (
          <Section key={sectionTitle} title={sectionTitle}>
            <ListCard>
              {tools.map(({ routeName, params, ...rowProps }) => (
                <ListRow
                  key={rowProps.title}
                  label={rowProps.title}
                  onPress={() => navigation.navigate(routeName, params)}
                  {...rowProps}
                />
              ))}
            </ListCard>
          </Section>
        ))}
      </ScrollBody>
    </Screen>
  );
}
