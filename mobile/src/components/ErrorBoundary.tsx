import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '../theme';
import { StateCard } from './States';

type Props = { children: ReactNode; onReset?: () => void };

export class ErrorBoundary extends Component<Props, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  private reset = () => {
    this.props.onReset?.();
    this.setState({ failed: false });
  };

  override render() {
    if (!this.state.failed) return this.props.children;
    return (
      <View style={{ flex: 1, justifyContent: 'center', padding: space.lg }}>
        <StateCard
          icon="alert-circle"
          title="Something went wrong"
          message="Your counts and notes are saved on this device."
          action={{ label: 'Start again', onPress: this.reset }}
        />
      </View>
    );
  }
}
