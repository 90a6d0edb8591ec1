import { useEffect } from 'react';
import { View } from 'react-native';
import { afterFirstScreen } from '../platform/startup';
import { space } from '../theme';
import { StateCard } from './States';

/** All that a release build shows when it was made without an HTTPS address for the shop. */
export function NoAddress() {
  useEffect(() => afterFirstScreen(), []);
  return (
    <View style={{ flex: 1, justifyContent: 'center', padding: space.lg }}>
      <StateCard
        icon="lock"
        title="No secure shop address"
        message="Build the app again with EXPO_PUBLIC_API_URL set to an https:// address."
      />
    </View>
  );
}
