import type { ReportFigures } from '@/domain/reports/figures';
import type { FileExport } from '@/hooks/files/useFileExport';

import { Notice } from '@/components/molecules';
import { ExportSheet } from '@/components/organisms';

import { describeFlaggedDays } from '@/domain/reports/labels';
import { formatCount } from '@/utils/text';

interface ReportExportSheetProps {
  /** Undefined while the report loads. */
  figures: ReportFigures | undefined;
  fileExport: FileExport;
  title: string;
}

/** An `ExportSheet` that says why the file's totals may not be final. */
export function ReportExportSheet({
  figures,
  ...sheetProps
}: ReportExportSheetProps) {
  return (
    <ExportSheet {...sheetProps}>
      {figures && figures.flaggedDayCount > 0 && (
        <Notice
          message={`${describeFlaggedDays(figures)}. See the Flags column in the file.`}
          tone="warning"
        />
      )}
      {figures && figures.runningShiftCount > 0 && (
        <Notice
          message={`${formatCount(figures.runningShiftCount, 'shift is', 'shifts are')} still running and not counted yet.`}
        />
      )}
    </ExportSheet>
  );
}
