import type { PreviewMutation } from '@/hooks/employees/useRosterImport';

import FileUp from 'lucide-react-native/icons/file-up';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Button, TextBox } from '@/components/atoms';
import {
  ErrorNotice,
  LabelledField,
  SegmentedControl,
} from '@/components/molecules';
import { ScreenLayout } from '@/components/templates';

import { FormatGuide } from '../FormatGuide';

const SOURCE_OPTIONS = [
  { label: 'CSV file', value: 'file' },
  { label: 'Paste cells', value: 'paste' },
] as const;

type SourceKind = (typeof SOURCE_OPTIONS)[number]['value'];

interface SourceStepProps {
  onChangePastedText: (text: string) => void;
  pastedText: string;
  previewMutation: PreviewMutation;
}

export function SourceStep({
  onChangePastedText,
  pastedText,
  previewMutation,
}: SourceStepProps) {
  const [sourceKind, setSourceKind] = useState<SourceKind>(
    pastedText ? 'paste' : 'file',
  );
  const { error, isPending, mutate, reset } = previewMutation;

  function selectSourceKind(nextKind: SourceKind) {
    setSourceKind(nextKind);
    reset();
  }

  function changePastedText(text: string) {
    onChangePastedText(text);
    reset();
  }

  function previewPastedText() {
    // An error needs the space that the keyboard takes on a small phone.
    Keyboard.dismiss();
    mutate({ dateOrder: null, text: pastedText });
  }

  return (
    <ScreenLayout
      footer={
        <>
          <ErrorNotice error={error} />
          {sourceKind === 'file' ? (
            <Button
              icon={FileUp}
              isBusy={isPending}
              label="Choose a file"
              onPress={() => mutate('file')}
            />
          ) : (
            <Button
              isBusy={isPending}
              label="Preview"
              onPress={previewPastedText}
            />
          )}
        </>
      }
      title="Import employees"
    >
      <SegmentedControl
        label="Import from"
        onChange={selectSourceKind}
        options={SOURCE_OPTIONS}
        value={sourceKind}
      />
      {sourceKind === 'paste' && (
        <LabelledField
          hint="Include the row of headings."
          label="Spreadsheet cells"
        >
          <TextBox
            aria-label="Spreadsheet cells"
            autoCapitalize="none"
            autoCorrect={false}
            hasError={error !== null}
            multiline
            onChangeText={changePastedText}
            spellCheck={false}
            value={pastedText}
          />
        </LabelledField>
      )}
      <FormatGuide />
    </ScreenLayout>
  );
}
