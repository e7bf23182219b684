import type { SetupFields } from '@/domain/settings/schemas';
import type { FaceCapture } from '@/services/face/enrolFace';
import type { SetupInput } from '@/services/setup/completeSetup';

import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useServices } from '@/context/services';

import { setupFormSchema } from '@/domain/settings/schemas';
import { generateRecoveryCode } from '@/services/access/adminCredentials';
import { completeSetup } from '@/services/setup/completeSetup';

const DEFAULT_OWNER_CODE = '0001';

export type SetupDraft = ReturnType<typeof useSetupDraft>;

/** Holds the input of every setup step in memory until one of the `finish` functions stores it. */
export function useSetupDraft() {
  const services = useServices();
  const form = useForm<SetupFields>({
    defaultValues: {
      code: DEFAULT_OWNER_CODE,
      mode: 'kiosk',
      name: '',
      workplaceName: '',
    },
    resolver: zodResolver(setupFormSchema),
  });
  const mode = useWatch({ control: form.control, name: 'mode' });
  const [adminPin, setAdminPin] = useState('');
  const [punchPin, setPunchPin] = useState('');
  const [faceCapture, setFaceCapture] = useState<FaceCapture | null>(null);
  const [recoveryCode] = useState(() => generateRecoveryCode(services.crypto));
  const mutation = useMutation({
    meta: { hasInlineError: true },
    mutationFn: (input: SetupInput) => completeSetup(services, input),
  });

  function finishKioskSetup(confirmedPin: string) {
    const { workplaceName } = setupFormSchema.parse(form.getValues());
    mutation.mutate({
      adminPin: confirmedPin,
      owner: null,
      recoveryCode: null,
      workplaceName,
    });
  }

  function finishPersonalSetup() {
    const { code, name, workplaceName } = setupFormSchema.parse(
      form.getValues(),
    );
    const owner = { code, faceCapture, name, pin: punchPin };
    mutation.mutate({ adminPin, owner, recoveryCode, workplaceName });
  }

  return {
    adminPin,
    faceCapture,
    finishKioskSetup,
    finishPersonalSetup,
    form,
    mode,
    mutation,
    recoveryCode,
    setAdminPin,
    setFaceCapture,
    setPunchPin,
  };
}
