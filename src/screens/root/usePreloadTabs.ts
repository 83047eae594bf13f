import type { BottomTabBarProps } from "expo-router/js-tabs";
import { useEffect, useEffectEvent, useState } from "react";

/** Leaves the JS thread free for input between two mounts. */
const PRELOAD_INTERVAL_MS = 400;

/** Mounts the other tabs one at a time after launch, so that a first visit has nothing to render. */
export function usePreloadTabs({
  state,
  navigation,
}: Pick<BottomTabBarProps, "state" | "navigation">): void {
  const [tabIndex, setTabIndex] = useState(0);
  const routeName = state.routeNames[tabIndex];

  const preloadTab = useEffectEvent((name: string) => {
    if (tabIndex !== state.index) navigation.preload(name, state.routes[tabIndex]?.params);
    setTabIndex(tabIndex + 1);
  });

  useEffect(() => {
    if (routeName === undefined) return undefined;
    const timer = setTimeout(() => preloadTab(routeName), PRELOAD_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [routeName]);
}
