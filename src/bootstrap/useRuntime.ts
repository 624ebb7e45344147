import { useCallback, useEffect, useState } from 'react';
import type { AppServices } from '../types/services';
import { createRuntime, type Runtime } from './createRuntime';

type RuntimeState =
  { status: 'loading' } | { status: 'failed' } | { status: 'ready'; runtime: Runtime };

export function useRuntime(services: AppServices): { state: RuntimeState; restartApp(): void } {
  const [state, setState] = useState<RuntimeState>({ status: 'loading' });
  const restartApp = useCallback(() => setState({ status: 'loading' }), []);

  useEffect(() => {
    if (state.status === 'loading') {
      createRuntime(services, restartApp).then(
        runtime => setState({ status: 'ready', runtime }),
        () => setState({ status: 'failed' }),
      );
    }
  }, [state.status, services, restartApp]);

  return { state, restartApp };
}
