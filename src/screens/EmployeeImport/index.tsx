import { useState } from 'react';

import {
  useImportRoster,
  useRosterPreview,
} from '@/hooks/employees/useRosterImport';

import { UnsavedChangesGuard } from '@/components/organisms';

import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';
import { SourceStep } from './SourceStep';

export function EmployeeImportScreen() {
  const [pastedText, setPastedText] = useState('');
  const { closePreview, preview, previewMutation } = useRosterPreview();
  const importMutation = useImportRoster();

  function returnToSource() {
    closePreview();
    importMutation.reset();
  }

  if (importMutation.data) {
    return <ResultStep plan={importMutation.data} />;
  }
  return (
    <>
      {preview ? (
        <PreviewStep
          error={importMutation.error ?? previewMutation.error}
          isBusy={importMutation.isPending || previewMutation.isPending}
          onBack={returnToSource}
          onChangeDateOrder={(dateOrder) =>
            previewMutation.mutate({ dateOrder, text: preview.text })
          }
          onImport={() => importMutation.mutate(preview.roster)}
          preview={preview}
        />
      ) : (
        <SourceStep
          onChangePastedText={setPastedText}
          pastedText={pastedText}
          previewMutation={previewMutation}
        />
      )}
      <UnsavedChangesGuard
        isDirty={preview !== null || pastedText.trim() !== ''}
        isSaved={false}
      />
    </>
  );
}
