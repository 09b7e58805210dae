import {Component, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {EmptyState} from '../shared/components';
import {colors} from '../theme';

interface ErrorBoundaryState {
  hasFailed: boolean;
}

function CrashView({onRestart}: {onRestart: () => void}): ReactNode {
  const {t} = useTranslation();
  return (
    <View role="alert" style={styles.view}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.crash.title')}
        hint={t('common.crash.hint')}
        action={{
          label: t('common.crash.action'),
          icon: 'restart',
          onPress: onRestart,
        }}
      />
    </View>
  );
}

/** Offers a restart after a render error. The outbox and form drafts are in storage and survive it. */
export class ErrorBoundary extends Component<
  {children: ReactNode},
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = {hasFailed: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasFailed: true};
  }

  private restartApp = (): void => {
    if (Platform.OS === 'web') {
      window.history.replaceState(null, '', '/app/');
      // A page load replaces outdated script chunks, but fails without a connection.
      if (navigator.onLine) {
        window.location.reload();
        return;
      }
    }
    this.setState({hasFailed: false});
  };

  render(): ReactNode {
    return this.state.hasFailed ? (
      <CrashView onRestart={this.restartApp} />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({
  view: {flex: 1, justifyContent: 'center', backgroundColor: colors.page},
});
