import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';

import { t } from '../../translations';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface ErrorBoundaryProps {
  onError?: () => void;
  children: ReactNode;
}

/** Replaces a tree that failed to render. The outbox lives outside the tree, so it keeps syncing. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    this.props.onError?.();
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <EmptyState
          icon={TriangleAlert}
          tone="warning"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={
            <Button
              label={t('common.crash.action')}
              onPress={() => this.setState({ hasError: false })}
            />
          }
        />
      </Screen>
    );
  }
}
