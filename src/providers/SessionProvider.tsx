import type { ReactNode } from 'react';

import { useState } from 'react';
import { Provider } from 'react-redux';

import { createAppStore } from '@/store';

/** Each mount starts with a new store, so recovering from a render error locks the admin area. */
export function SessionProvider({ children }: { children: ReactNode }) {
  const [store] = useState(createAppStore);
  return <Provider store={store}>{children}</Provider>;
}
