import type { ReportFigures } from '@/domain/reports/figures';
import type { ReportQuery } from '@/services/reports/reportBatches';

import { useReportExport } from '@/hooks/reports/useReportExport';
import { useWorkbookRefusal } from '@/hooks/reports/useReportQueries';

import { Button } from '@/components/atoms';
import { ButtonRow, DisabledReason } from '@/components/molecules';

import { ReportExportSheet } from '../ReportExportSheet';

interface ExportButtonsProps {
  /** Undefined while the report loads. */
  figures: ReportFigures | undefined;
  query: ReportQuery;
}

export function ExportButtons({ figures, query }: ExportButtonsProps) {
  const { fileExport, startCsvExport, startWorkbookExport } =
    useReportExport(query);
  const workbookRefusal = useWorkbookRefusal(query);
  return (
    <>
      {workbookRefusal !== null && <DisabledReason reason={workbookRefusal} />}
      <ButtonRow>
        <Button
          label="Export CSV"
          onPress={startCsvExport}
          variant="secondary"
        />
        <Button
          isDisabled={workbookRefusal !== null}
          label="Export Excel"
          onPress={startWorkbookExport}
        />
      </ButtonRow>
      <ReportExportSheet
        figures={figures}
        fileExport={fileExport}
        title="Export"
      />
    </>
  );
}
