import { useState } from 'react';

import { useSettings } from '@/context/settings';
import { useEmployees } from '@/hooks/employees/useEmployees';
import { useChangeMode } from '@/hooks/settings/useSettingsMutations';

import { ListSkeleton, Notice, Section } from '@/components/molecules';
import { QueryContent } from '@/components/organisms';
import { ModeChoices } from '@/components/organisms/settings/ModeChoices';
import { SettingsFormLayout } from '@/components/templates';

import { OwnerPicker } from './OwnerPicker';

const MODE_NOTES = {
  kiosk: 'Every active employee can clock in and out on this device.',
  personal:
    'Only the owner can clock in and out. Their hours and leave open without the admin PIN.',
};

export function ModeSettingsScreen() {
  const settings = useSettings();
  const employeesQuery = useEmployees();
  const mutation = useChangeMode();
  const [mode, setMode] = useState(settings.mode);
  const [selectedOwnerId, setSelectedOwnerId] = useState(
    settings.ownerEmployeeId,
  );
  const ownerId = mode === 'personal' ? selectedOwnerId : null;
  const isOwnerMissing = mode === 'personal' && ownerId === null;

  return (
    <SettingsFormLayout
      disabledReason={isOwnerMissing ? 'Choose the owner first' : undefined}
      isDirty={mode !== settings.mode || ownerId !== settings.ownerEmployeeId}
      mutation={mutation}
      onSave={() => mutation.mutate(ownerId)}
      title="Mode"
    >
      <ModeChoices onChange={setMode} value={mode} />
      {mode === 'personal' && (
        <Section title="Owner">
          <QueryContent
            query={employeesQuery}
            skeleton={<ListSkeleton rowCount={1} />}
          >
            {(employees) => (
              <OwnerPicker
                activeEmployees={employees.filter(({ active }) => active)}
                onChange={setSelectedOwnerId}
                ownerId={ownerId}
              />
            )}
          </QueryContent>
        </Section>
      )}
      <Notice
        message={`${MODE_NOTES[mode]} Switching keeps everyone’s faces, punches and leave.`}
      />
    </SettingsFormLayout>
  );
}
