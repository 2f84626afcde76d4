import { View } from 'react-native';
import { CountBadge, Icon, Text, Touchable } from '../components/ui';
import { isOnboarding, useCurrentUser } from '../hooks/account/useCurrentUser';
import { playSelectionHaptic } from '../platform/haptics';
import { spacing } from '../theme';
import { useStyles } from './FloatingTabBar.styles';
import { TAB_ROUTES } from './routes';

function TabButton({ definition, isActive, badgeCount = 0, onPress }) {
  const styles = useStyles();
  const { title, tab } = definition;
  const color = isActive ? 'brand' : 'textSubtle';
  return (
    <Touchable
      role="tab"
      label={badgeCount > 0 ? `${title}, ${badgeCount} unread` : title}
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.tab, isActive && styles.activeTab]}
    >
      <View>
        <Icon name={isActive ? tab.icon : `${tab.icon}-outline`} size={22} color={color} />
        {badgeCount > 0 && <CountBadge count={badgeCount} style={styles.badge} />}
      </View>
      <Text
        variant="label"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={styles.label}
      >
        {title}
      </Text>
    </Touchable>
  );
}

/** Shows the tabs of the user's roles, and any other tab that a link has opened. */
export function FloatingTabBar({ state, navigation, insets, badgeCountByRouteName = {} }) {
  const styles = useStyles();
  const user = useCurrentUser();
  if (isOnboarding(user)) {
    return null;
  }

  const userRoles = user?.roles ?? [];
  const activeName = state.routeNames[state.index];
  const visibleTabs = TAB_ROUTES.filter(
    ({ name, tab }) =>
      name === activeName || !tab.roles || tab.roles.some((role) => userRoles.includes(role)),
  );

  function openTab(name) {
    playSelectionHaptic();
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { bottom: Math.max(insets.bottom, spacing.lg) }]}>
      {visibleTabs.map((definition) => (
        <TabButton
          key={definition.name}
          definition={definition}
          isActive={definition.name === activeName}
          badgeCount={badgeCountByRouteName[definition.name]}
          onPress={() => openTab(definition.name)}
        />
      ))}
    </View>
  );
}
