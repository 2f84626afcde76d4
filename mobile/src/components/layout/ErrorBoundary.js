import { Component } from 'react';
import { StyleSheet } from 'react-native';
import { queryClient } from '../../services/queryClient';
import { spacing } from '../../theme';
import { Column } from '../ui';
import { EmptyState } from './EmptyState';

const renderCentered = (content) => (
  <Column justify="center" isFlexible style={styles.frame}>
    {content}
  </Column>
);

/** Replaces children that fail to render. `renderFrame(content)` lays out the explanation. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  retryRender = () => {
    // Cached data that caused the error would cause it again. Drafts and the outbox are kept.
    queryClient.removeQueries({ type: 'inactive' });
    this.setState({ hasError: false });
  };

  render() {
    const { children, renderFrame = renderCentered } = this.props;
    if (!this.state.hasError) {
      return children;
    }
    return renderFrame(
      <EmptyState
        subject="lantern"
        title="Something went wrong"
        message="We couldn’t show this screen. Anything waiting to send is safe."
        action={{ label: 'Try again', icon: 'refresh', onPress: this.retryRender }}
      />,
    );
  }
}

const styles = StyleSheet.create({ frame: { padding: spacing.xl } });
