import type { ComponentProps } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { ConfirmDialog } from '@/components/organisms';

import { reasonFormSchema } from '@/domain/attendance/correctionSchemas';

import { ReasonField } from '../ReasonField';

interface ReasonDialogProps extends Omit<
  ComponentProps<typeof ConfirmDialog>,
  'children' | 'onConfirm'
> {
  onConfirm: (reason: string) => void;
  suggestions: string[];
}

/** A confirmation that requires a reason. */
export function ReasonDialog({
  onConfirm,
  suggestions,
  ...dialogProps
}: ReasonDialogProps) {
  const { control, handleSubmit } = useForm({
    defaultValues: { reason: '' },
    resolver: zodResolver(reasonFormSchema),
  });
  return (
    <ConfirmDialog
      {...dialogProps}
      onConfirm={handleSubmit(({ reason }) => onConfirm(reason))}
    >
      <ReasonField control={control} name="reason" suggestions={suggestions} />
    </ConfirmDialog>
  );
}
