import { Typography } from '@/components/atoms';

import { Grid, GridButton } from './Grid';

function listTwoDigitNumbers(count: number, step: number): string[] {
  return Array.from({ length: count }, (_, index) =>
    String(index * step).padStart(2, '0'),
  );
}

const HOURS = listTwoDigitNumbers(24, 1);
const MINUTES = listTwoDigitNumbers(12, 5);

interface NumberGridProps {
  onChange: (value: string) => void;
  options: string[];
  title: string;
  value: string;
}

function NumberGrid({ onChange, options, title, value }: NumberGridProps) {
  const buttons = options.map((option) => (
    <GridButton
      isSelected={option === value}
      key={option}
      label={option}
      onPress={() => onChange(option)}
    />
  ));
  return (
    <>
      <Typography tone="mutedText" variant="captionStrong">
        {title}
      </Typography>
      <Grid cells={buttons} columnCount={6} />
    </>
  );
}

export function TimeGrid({
  onChange,
  time,
}: {
  onChange: (time: string) => void;
  time: string;
}) {
  const [hour, minute] = time.split(':');
  return (
    <>
      <NumberGrid
        onChange={(newHour) => onChange(`${newHour}:${minute}`)}
        options={HOURS}
        title="Hour"
        value={hour}
      />
      <NumberGrid
        onChange={(newMinute) => onChange(`${hour}:${newMinute}`)}
        options={MINUTES}
        title="Minute"
        value={minute}
      />
    </>
  );
}
