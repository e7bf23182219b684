import { Controller, useForm } from 'react-hook-form';

import { useSettings } from '@/context/settings';
import { useUpdateSettings } from '@/hooks/settings/useSettingsMutations';

import { SettingsFormLayout } from '@/components/templates';

import { FaceKeySection } from './FaceKeySection';
import { LivenessSection } from './LivenessSection';
import { ThresholdSection } from './ThresholdSection';

export function FaceSettingsScreen() {
  const { livenessLevel, matchThreshold } = useSettings();
  const mutation = useUpdateSettings();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { livenessLevel, matchThreshold },
  });

  return (
    <SettingsFormLayout
      isDirty={formState.isDirty}
      mutation={mutation}
      onSave={handleSubmit((fields) => mutation.mutate(fields))}
      title="Face recognition"
    >
      <FaceKeySection />
      <Controller
        control={control}
        name="matchThreshold"
        render={({ field }) => (
          <ThresholdSection onChange={field.onChange} value={field.value} />
        )}
      />
      <Controller
        control={control}
        name="livenessLevel"
        render={({ field }) => (
          <LivenessSection onChange={field.onChange} value={field.value} />
        )}
      />
    </SettingsFormLayout>
  );
}
