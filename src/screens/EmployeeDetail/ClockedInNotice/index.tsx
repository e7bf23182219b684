import { Notice } from '@/components/molecules';

export function ClockedInNotice({ name }: { name: string }) {
  return (
    <Notice
      message={`${name} is still clocked in. Add their clock-out under Punches first, or this shift won’t count towards their hours.`}
      tone="warning"
    />
  );
}
