import type { Control } from 'react-hook-form';
import type { RoundingFields } from '@/domain/payRules/roundingForm';
import type { RuleChange } from '@/domain/payRules/versions';

import { useController } from 'react-hook-form';

import {
  Card,
  Column,
  LiveText,
  Row,
  TextBox,
  Typography,
} from '@/components/atoms';
import {
  ButtonRow,
  DateTimeField,
  SegmentedControl,
} from '@/components/molecules';

const BREAK_TYPE_OPTIONS = [
  { label: 'None', value: 'none' },
  { label: 'By hours', value: 'threshold' },
  { label: 'By window', value: 'window' },
] as const;

interface BreakFieldsProps {
  control: Control<RoundingFields, unknown, RuleChange['values']>;
}

/** The two inputs read as one sentence, so their errors go below both. */
function ThresholdFields({ control }: BreakFieldsProps) {
  const length = useController({ control, name: 'breakMin' });
  const threshold = useController({
    control,
    name: 'threshold',
    rules: { deps: 'breakMin' },
  });
  const error = length.fieldState.error ?? threshold.fieldState.error;

  const renderInput = (
    { field, fieldState }: typeof length | typeof threshold,
    label: string,
    unit: string,
  ) => (
    <Column isFlexible>
      <TextBox
        aria-label={label}
        hasError={fieldState.invalid}
        inputMode="decimal"
        onBlur={field.onBlur}
        onChangeText={field.onChange}
        trailing={<Typography tone="mutedText">{unit}</Typography>}
        value={field.value}
      />
    </Column>
  );

  return (
    <Column gap={4}>
      <Row>
        {renderInput(length, 'Break length in minutes', 'min')}
        <Typography tone="mutedText" variant="caption">
          after
        </Typography>
        {renderInput(threshold, 'Hours before the break applies', 'h')}
      </Row>
      {error?.message ? (
        <LiveText tone="danger" variant="caption">
          {error.message}
        </LiveText>
      ) : null}
    </Column>
  );
}

function WindowFields({ control }: BreakFieldsProps) {
  const start = useController({
    control,
    name: 'windowStart',
    rules: { deps: 'windowEnd' },
  });
  const end = useController({ control, name: 'windowEnd' });
  return (
    <ButtonRow>
      <DateTimeField
        label="Break starts"
        mode="time"
        onChange={start.field.onChange}
        value={start.field.value}
      />
      <DateTimeField
        errorMessage={end.fieldState.error?.message}
        label="Break ends"
        mode="time"
        onChange={end.field.onChange}
        value={end.field.value}
      />
    </ButtonRow>
  );
}

export function BreakCard({ control }: BreakFieldsProps) {
  const { field } = useController({ control, name: 'breakType' });
  return (
    <Card>
      <SegmentedControl
        label="Break rule"
        onChange={field.onChange}
        options={BREAK_TYPE_OPTIONS}
        value={field.value}
      />
      {field.value === 'none' && (
        <Typography tone="mutedText" variant="caption">
          Only time spent clocked out counts as a break.
        </Typography>
      )}
      {field.value === 'threshold' && <ThresholdFields control={control} />}
      {field.value === 'window' && <WindowFields control={control} />}
    </Card>
  );
}
