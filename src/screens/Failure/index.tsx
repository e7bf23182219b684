import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import Database from 'lucide-react-native/icons/database';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button } from '@/components/atoms';
import { ErrorNotice, StateMessage } from '@/components/molecules';
import { ScreenLayout } from '@/components/templates';

const FAILURES = {
  database: {
    icon: Database,
    message:
      'Nothing has been erased. Free some storage or restart the device, then try again. Don’t uninstall Clockface: that deletes your records.',
    title: 'Your records couldn’t be opened',
  },
  newerSchema: {
    icon: CircleArrowUp,
    message:
      'Your records were saved by a newer version and haven’t been changed. Install the latest version over this one, without uninstalling.',
    title: 'Update Clockface to continue',
  },
  render: {
    icon: TriangleAlert,
    message:
      'Every punch that was confirmed is saved. Try again to go back to the clock.',
    title: 'This screen stopped working',
  },
};

interface FailureScreenProps {
  error: unknown;
  onRetry: () => unknown;
  type: keyof typeof FAILURES;
}

/** Replaces the whole app, so it uses neither the services nor the navigator. */
export function FailureScreen({ error, onRetry, type }: FailureScreenProps) {
  return (
    <ScreenLayout>
      <StateMessage {...FAILURES[type]} tone="warning">
        <Button label="Try again" onPress={onRetry} />
      </StateMessage>
      {type !== 'newerSchema' && <ErrorNotice error={error} />}
    </ScreenLayout>
  );
}
