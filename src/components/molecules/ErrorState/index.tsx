import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button } from '@/components/atoms';

import { describeError } from '@/utils/errors';

import { StateMessage } from '../StateMessage';

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}) {
  return (
    <StateMessage
      icon={TriangleAlert}
      message={describeError(error)}
      title="This couldn’t be loaded"
      tone="danger"
    >
      <Button label="Try again" onPress={onRetry} variant="secondary" />
    </StateMessage>
  );
}
