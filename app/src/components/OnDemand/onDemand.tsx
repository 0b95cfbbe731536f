import type { ComponentType, ReactNode } from 'react';
import { deferredModule } from '../../hooks/deferredModule';

/** Like `React.lazy`, without the 300 ms for which Suspense holds its fallback. */
export function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  const useComponent = deferredModule(load);
  return function OnDemand(props: Props): ReactNode {
    const Component = useComponent();
    return Component && <Component {...props} />;
  };
}
