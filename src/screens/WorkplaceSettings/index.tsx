import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useSettings } from '@/context/settings';
import { useUpdateSettings } from '@/hooks/settings/useSettingsMutations';

import { FormTextField } from '@/components/molecules';
import { SettingsFormLayout } from '@/components/templates';

import { workplaceSchema } from '@/domain/settings/schemas';

export function WorkplaceSettingsScreen() {
  const { workplaceName } = useSettings();
  const mutation = useUpdateSettings();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { workplaceName },
    resolver: zodResolver(workplaceSchema),
  });
  const saveName = handleSubmit((fields) => mutation.mutate(fields));

  return (
    <SettingsFormLayout
      isDirty={formState.isDirty}
      mutation={mutation}
      onSave={saveName}
      title="Workplace name"
    >
      <FormTextField
        autoCapitalize="words"
        control={control}
        hint="It appears on the clock and on QR cards. Cards that are already printed keep working."
        label="Workplace name (optional)"
        name="workplaceName"
        onSubmitEditing={() => saveName()}
      />
    </SettingsFormLayout>
  );
}
