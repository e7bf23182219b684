import type { ReactNode } from 'react';
import type { FileExport } from '@/hooks/files/useFileExport';

import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Share2 from 'lucide-react-native/icons/share-2';

import {
  Button,
  IconCircle,
  ProgressTrack,
  Typography,
} from '@/components/atoms';
import { ErrorNotice, ListCard, ListRow, Notice } from '@/components/molecules';

import { ModalSheet } from '../ModalSheet';

const COMPLETION_MESSAGES = { save: 'File saved.', share: 'File shared.' };

interface ExportSheetProps {
  /** Shown below the file's name. */
  children?: ReactNode;
  fileExport: FileExport;
  title: string;
}

/** Shows the progress of `fileExport`, then offers to share or save the file. */
export function ExportSheet({ children, fileExport, title }: ExportSheetProps) {
  const { completedMethod, deliverFile, error, file, isWriting } = fileExport;
  if (!fileExport.isOpen) {
    return null;
  }
  return (
    <ModalSheet
      onClose={isWriting ? null : fileExport.closeExport}
      title={title}
    >
      {isWriting && (
        <>
          <Typography tone="mutedText">Preparing the file…</Typography>
          <ProgressTrack
            fraction={fileExport.progress}
            label="Preparing the file"
          />
        </>
      )}
      <ErrorNotice error={error} />
      {error && !file && (
        <Button label="Try again" onPress={fileExport.retryExport} />
      )}
      {file && (
        <>
          <ListCard>
            <ListRow
              leading={<IconCircle icon={FileText} />}
              subtitle={file.fileName}
              title="Your file is ready"
            />
          </ListCard>
          {children}
          {completedMethod && (
            <Notice
              icon={CircleCheck}
              message={COMPLETION_MESSAGES[completedMethod]}
              tone="success"
            />
          )}
          <Button
            icon={Share2}
            isBusy={fileExport.pendingMethod === 'share'}
            label="Share"
            onPress={() => deliverFile(file, 'share')}
          />
          <Button
            icon={Download}
            isBusy={fileExport.pendingMethod === 'save'}
            label="Save to a file"
            onPress={() => deliverFile(file, 'save')}
            variant="secondary"
          />
        </>
      )}
    </ModalSheet>
  );
}
