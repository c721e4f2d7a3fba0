import { NavigationContainerRefContext } from 'expo-router/react-navigation';
import { use, useEffect, useEffectEvent } from 'react';

/** Calls `listener` when another screen takes the focus. It also works in a portal. */
export function useRouteChangeListener(listener: () => void): void {
  const container = use(NavigationContainerRefContext);
  const handleChange = useEffectEvent(listener);
  useEffect(() => {
    const initialRouteKey = container?.getCurrentRoute()?.key;
    return container?.addListener('state', () => {
      if (container.getCurrentRoute()?.key !== initialRouteKey) handleChange();
    });
  }, [container]);
}
