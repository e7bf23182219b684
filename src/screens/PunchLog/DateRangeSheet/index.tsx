import type { DateRange } from '@/domain/time/dates';

import { useState } from 'react';

import { Button } from '@/components/atoms';
import { ButtonRow, DateTimeField, ListCard } from '@/components/molecules';
import { ModalSheet } from '@/components/organisms';

import { hasDateLimit } from '@/domain/attendance/punchLog';
import {
  addDays,
  addMonths,
  ALL_DATES,
  getDayRange,
  getMonthRange,
} from '@/domain/time/dates';

import { OptionRow } from '../OptionRow';

interface DateRangeSheetProps {
  onClose: () => void;
  onSelect: (range: DateRange) => void;
  range: DateRange;
  today: string;
}

function listPresets(today: string): (DateRange & { title: string })[] {
  const yesterday = addDays(today, -1);
  return [
    { ...ALL_DATES, title: 'All dates' },
    { ...getDayRange(today), title: 'Today' },
    { ...getDayRange(yesterday), title: 'Yesterday' },
    { endDate: today, startDate: addDays(today, -6), title: 'Last 7 days' },
    { ...getMonthRange(today), title: 'This month' },
    { ...getMonthRange(addMonths(today, -1)), title: 'Last month' },
  ];
}

/** A date that would pass the other one moves it too, so the range is always valid. */
function CustomRangeFields({
  onSelect,
  range,
}: Pick<DateRangeSheetProps, 'onSelect' | 'range'>) {
  const [{ endDate, startDate }, setRange] = useState(range);
  return (
    <>
      <ButtonRow>
        <DateTimeField
          label="First day"
          mode="date"
          onChange={(date) =>
            setRange({
              endDate: date > endDate ? date : endDate,
              startDate: date,
            })
          }
          value={startDate}
        />
        <DateTimeField
          label="Last day"
          mode="date"
          onChange={(date) =>
            setRange({
              endDate: date,
              startDate: date < startDate ? date : startDate,
            })
          }
          value={endDate}
        />
      </ButtonRow>
      <Button
        label="Show these dates"
        onPress={() => onSelect({ endDate, startDate })}
      />
    </>
  );
}

export function DateRangeSheet({
  onClose,
  onSelect,
  range,
  today,
}: DateRangeSheetProps) {
  const [isCustom, setIsCustom] = useState(false);
  const presets = listPresets(today);
  const selectedPreset = presets.find(
    ({ endDate, startDate }) =>
      startDate === range.startDate && endDate === range.endDate,
  );
  return (
    <ModalSheet onClose={onClose} title="Dates">
      {isCustom ? (
        <CustomRangeFields
          onSelect={onSelect}
          range={hasDateLimit(range) ? range : getDayRange(today)}
        />
      ) : (
        <ListCard>
          {presets.map(({ title, ...presetRange }) => (
            <OptionRow
              isSelected={title === selectedPreset?.title}
              key={title}
              onPress={() => onSelect(presetRange)}
              title={title}
            />
          ))}
          <OptionRow
            isSelected={selectedPreset === undefined}
            onPress={() => setIsCustom(true)}
            title="Choose dates…"
          />
        </ListCard>
      )}
    </ModalSheet>
  );
}
