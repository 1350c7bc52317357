import { useLingui } from '@lingui/react/macro';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Body, Screen } from '../../ui/Screen';

function ScreenFailure({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useLingui();
  return (
    <Screen>
      <Body>
        <EmptyState
          icon={TriangleAlert}
          title={t`This screen could not be shown`}
          message={t`Your notes are safe.`}
        >
          <Button look="primary" label={t`Try again`} onPress={onRetry} />
        </EmptyState>
      </Body>
    </Screen>
  );
}

/** Keeps one screen's failure, such as code that did not load, from blanking the app. */
export class ScreenBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return <ScreenFailure onRetry={() => this.setState({ failed: false })} />;
  }
}
