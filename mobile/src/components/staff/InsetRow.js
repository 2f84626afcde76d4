import { useState } from 'react';
import { View } from 'react-native';
import { defineStyles } from '../../theme';
import { buildExternalLinkProps, Column, Icon, ListRow } from '../ui';

/** A tinted ListRow inside a card. */
export function InsetRow({ children, ...rowProps }) {
  const styles = useStyles();
  return (
    <View style={styles.inset}>
      <ListRow label={rowProps.title} accessibilityHint={rowProps.subtitle} {...rowProps} />
      {children && <Column style={styles.content}>{children}</Column>}
    </View>
  );
}

export function DisclosureRow({ children, ...rowProps }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const icon = isExpanded ? 'chevron-up' : 'chevron-down';
  return (
    <InsetRow
      aria-expanded={isExpanded}
      trailing={<Icon name={icon} size={18} color="textSubtle" />}
      onPress={() => setIsExpanded(!isExpanded)}
      {...rowProps}
    >
      {isExpanded && children}
    </InsetRow>
  );
}

export const ExternalLinkRow = ({ url, ...rowProps }) => (
  <InsetRow {...buildExternalLinkProps(url)} {...rowProps} />
);

const useStyles = defineStyles(({ colors, radius, spacing }) => ({
  inset: {
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.background,
  },
  content: { paddingBottom: spacing.md },
}));
