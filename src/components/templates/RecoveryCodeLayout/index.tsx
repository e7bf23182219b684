import EyeOff from 'lucide-react-native/icons/eye-off';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  IconCircle,
  LinkButton,
  Typography,
} from '@/components/atoms';
import { ErrorNotice, ListCard, ListRow } from '@/components/molecules';
import { ScreenIntro } from '@/components/organisms/access/ScreenIntro';

import { formatRecoveryCode } from '@/domain/access/recoveryCode';

import { ScreenLayout } from '../ScreenLayout';

interface RecoveryCodeLayoutProps {
  code: string;
  /** Off by default, because the next user of a kiosk could paste a copied code. */
  isCopyable?: boolean;
  /** The write that stores `code`. */
  mutation: { error: unknown; isPending: boolean };
  onConfirm: () => unknown;
  /** Offered after a failed write. */
  onSkip?: () => void;
  title: string;
}

/** Shows a new recovery code and asks the owner to confirm having saved it. */
export function RecoveryCodeLayout({
  code,
  isCopyable = false,
  mutation,
  onConfirm,
  onSkip,
  title,
}: RecoveryCodeLayoutProps) {
  return (
    <ScreenLayout
      footer={
        <>
          <ErrorNotice error={mutation.error} />
          <Button
            isBusy={mutation.isPending}
            label="I’ve saved it"
            onPress={onConfirm}
          />
          {mutation.error && onSkip ? (
            <LinkButton label="Continue without this code" onPress={onSkip} />
          ) : null}
        </>
      }
      title={title}
    >
      <ScreenIntro
        message="If you forget the admin PIN, this code is the only way back in."
        title="Save your recovery code"
      />
      <Card isHighlighted>
        <Typography
          // Makes screen readers spell the code.
          aria-label={[...code].join(' ')}
          isCentered
          isTabular
          selectable={isCopyable}
          style={styles.code}
          variant="title"
        >
          {formatRecoveryCode(code)}
        </Typography>
      </Card>
      <ListCard>
        <ListRow
          leading={<IconCircle icon={PencilLine} />}
          subtitle="It can’t be shown again."
          title="Write it down now"
        />
        <ListRow
          leading={<IconCircle icon={ShieldCheck} />}
          subtitle="It only works once you confirm, and replaces any earlier code."
          title="Confirm below"
        />
        <ListRow
          leading={<IconCircle icon={EyeOff} />}
          subtitle="Anyone who has it can reset the PIN."
          title="Keep it away from this device"
        />
      </ListCard>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 4, lineHeight: 38 },
});
