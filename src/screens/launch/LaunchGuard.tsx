import type { ReactElement } from 'react';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppSelector } from '../../hooks/useAppSelector';
import { selectLaunchState } from '../../redux/selectors/statusSelectors';
import { retryStorage } from '../../redux/storageSlice';
import { FailureScreen } from './FailureScreen';
import { SplashScreen } from './SplashScreen';

/** Renders `children` once the stored state has loaded. */
export function LaunchGuard({ children }: { children: ReactElement }): ReactElement {
  const dispatch = useAppDispatch();
  const launchState = useAppSelector(selectLaunchState);
  switch (launchState) {
    case 'loading':
      return <SplashScreen />;
    case 'failed':
      return (
        <FailureScreen failure="storageFailed" onRetry={() => void dispatch(retryStorage())} />
      );
    case 'ready':
      return children;
  }
}
