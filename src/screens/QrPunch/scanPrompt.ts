import type { Prompt } from '@/components/organisms/camera/PromptPill';
import type { Employee } from '@/domain/employees/types';

import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import QrCode from 'lucide-react-native/icons/qr-code';

import { describeError } from '@/utils/errors';

export function getScanPrompt(
  employee: Employee | undefined,
  error: Error | null,
): Prompt {
  if (error) {
    return { icon: CircleX, text: describeError(error), tone: 'danger' };
  }
  return employee
    ? { icon: CircleCheck, text: 'Card recognised', tone: 'success' }
    : { icon: QrCode, text: 'Hold your card in the frame', tone: null };
}
