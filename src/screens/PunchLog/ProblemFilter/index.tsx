import type { DayFlag } from '@/domain/attendance/types';

import { useState } from 'react';

import { FilterChip, ListCard } from '@/components/molecules';
import { ModalSheet } from '@/components/organisms';

import { DAY_FLAG_LABELS } from '@/domain/attendance/labels';
import { DAY_FLAGS } from '@/domain/attendance/punchLog';

import { OptionRow } from '../OptionRow';

const OPTIONS: { flags: DayFlag[]; title: string }[] = [
  { flags: [], title: 'All punches' },
  { flags: DAY_FLAGS, title: 'Any problem' },
  ...DAY_FLAGS.map((flag) => ({ flags: [flag], title: DAY_FLAG_LABELS[flag] })),
];

interface ProblemFilterProps {
  flags: DayFlag[];
  onChange: (flags: DayFlag[]) => void;
}

export function ProblemFilter({ flags, onChange }: ProblemFilterProps) {
  const [isOpen, setIsOpen] = useState(false);
  const isSelected = (optionFlags: DayFlag[]) =>
    DAY_FLAGS.every(
      (flag) => flags.includes(flag) === optionFlags.includes(flag),
    );

  function selectFlags(newFlags: DayFlag[]) {
    setIsOpen(false);
    onChange(newFlags);
  }

  return (
    <>
      <FilterChip
        isActive={flags.length > 0}
        label={flags.length === 1 ? DAY_FLAG_LABELS[flags[0]] : 'Problems'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ModalSheet onClose={() => setIsOpen(false)} title="Problems">
          <ListCard>
            {OPTIONS.map((option) => (
              <OptionRow
                isSelected={isSelected(option.flags)}
                key={option.title}
                onPress={() => selectFlags(option.flags)}
                title={option.title}
              />
            ))}
          </ListCard>
        </ModalSheet>
      )}
    </>
  );
}
