import { useEffect, type ComponentType } from 'react';
import { create } from 'zustand';
import { Screen, ScrollBody } from '../components/Screen';
import { ErrorCard } from '../components/States';
import { unreachable } from '../services/http';

/**
 * Screens that load together on first use. Suspense is not used, because React holds a
 * fallback on screen for 300 ms however soon the code arrives.
 */
export function lazyScreens<Name extends string>(importScreens: () => Promise<Record<Name, ComponentType>>) {
  const useGroup = create<{ screens?: Record<Name, ComponentType>; failed?: boolean }>(() => ({}));

  const load = () =>
    importScreens().then(
      (screens) => useGroup.setState({ screens }),
      () => useGroup.setState({ failed: true }),
    );

  function screen(name: Name): ComponentType {
    return function LazyScreen() {
      const { screens, failed } = useGroup();
      const Loaded: ComponentType | undefined = screens?.[name];
      useEffect(() => {
        if (!Loaded) void load();
      }, [Loaded]);

      if (Loaded) return <Loaded />;
      if (!failed) return null;
      return (
        <Screen title="Not loaded">
          <ScrollBody>
            <ErrorCard error={unreachable()} onRetry={load} />
          </ScrollBody>
        </Screen>
      );
    };
  }

  return { load, screen };
}
