import { useIsFocused } from '@react-navigation/native';

import { useIdleTimeout } from '@/hooks/access/useIdleTimeout';

import { useAppNavigation } from './useAppNavigation';

interface IdleRedirectProps {
  timeoutMs: number;
}

function RedirectTimer({ timeoutMs }: IdleRedirectProps) {
  const navigation = useAppNavigation();
  useIdleTimeout(timeoutMs, () => navigation.popToTop());
  return null;
}

/** Returns to the Punch screen once the enclosing screen has been focused and idle for `timeoutMs`. */
export function IdleRedirect({ timeoutMs }: IdleRedirectProps) {
  return useIsFocused() && <RedirectTimer timeoutMs={timeoutMs} />;
}
