import type { ScreenProps } from '@/navigation/types';

import { PunchEditor } from './PunchEditor';
import { VoidedPunch } from './VoidedPunch';

export function PunchFormScreen({ route }: ScreenProps<'PunchForm'>) {
  const { editedPunch } = route.params;
  return editedPunch && editedPunch.voidedAt !== null ? (
    <VoidedPunch punch={editedPunch} />
  ) : (
    <PunchEditor {...route.params} />
  );
}
