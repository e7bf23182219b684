import { zodResolver } from '@hookform/resolvers/zod';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useForm } from 'react-hook-form';

import { useVerifyRecoveryCode } from '@/hooks/access/useAdminCredentials';
import { useLockCountdown } from '@/hooks/access/useLockCountdown';

import { Button, IconCircle } from '@/components/atoms';
import {
  ErrorNotice,
  FormTextField,
  LockoutMessage,
} from '@/components/molecules';
import { ScreenIntro } from '@/components/organisms/access/ScreenIntro';

import { recoveryFormSchema } from '@/domain/access/recoveryCode';
import { formatCount } from '@/utils/text';

export function RecoveryForm({ onAccepted }: { onAccepted: () => void }) {
  const mutation = useVerifyRecoveryCode();
  const lockSecondCount = useLockCountdown('recovery');
  const isLocked = lockSecondCount > 0;
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { code: '' },
    resolver: zodResolver(recoveryFormSchema),
  });

  const submitCode = handleSubmit(({ code }) =>
    mutation.mutate(code, {
      onSuccess(result) {
        if (result.status === 'accepted') {
          onAccepted();
        } else if (result.status === 'rejected') {
          const tries = formatCount(
            result.remainingAttemptCount,
            'try',
            'tries',
          );
          setError('code', { message: `Wrong code. ${tries} left.` });
        }
      },
    }),
  );

  return (
    <>
      <ScreenIntro
        emblem={<IconCircle icon={LifeBuoy} size={64} />}
        message="It lets you choose a new admin PIN. All your records stay as they are."
        title="Enter your recovery code"
      />
      <FormTextField
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        control={control}
        hint="Capitals, spaces and hyphens don’t matter."
        // Keeps Android's keyboard from learning the code and suggesting it to the next person.
        keyboardType="visible-password"
        label="Recovery code"
        name="code"
        onSubmitEditing={() => submitCode()}
        placeholder="XXXX-XXXX-XXXX-XXXX"
        spellCheck={false}
      />
      <ErrorNotice error={mutation.error} />
      {isLocked && (
        <LockoutMessage
          secondCount={lockSecondCount}
          title="Too many wrong codes"
        />
      )}
      <Button
        isBusy={mutation.isPending}
        isDisabled={isLocked}
        label="Continue"
        onPress={submitCode}
      />
    </>
  );
}
