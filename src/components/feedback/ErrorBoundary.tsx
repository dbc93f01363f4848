import {t} from 'i18next';
import {Component, type PropsWithChildren, type ReactNode} from 'react';
import {View} from 'react-native';
import {getPlatform} from '../../platform/appPlatform';
import {ScreenBackground} from '../layout/ScreenBackground';
import {EmptyState} from './EmptyState';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Reports a rendering error and offers to mount `children` again. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  componentDidCatch(error: Error): void {
    getPlatform().crashReporter.reportError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <View className="flex-1 justify-center bg-background px-4">
        <ScreenBackground />
        <EmptyState
          title={t('states.crashTitle')}
          message={t('states.crashMessage')}
          action={{
            label: t('common.tryAgain'),
            onPress: () => this.setState({hasError: false}),
          }}
        />
      </View>
    );
  }
}
