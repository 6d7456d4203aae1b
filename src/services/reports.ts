import { getLanguage } from '@/i18n';
import type { Report, ReportFigures, ReportQuery } from '@/types/api';

import { runInBackground } from './background';
import type { UserContext } from './userContext';

const WORKBOOK_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
// The server can keep a report in its queue for a minute.
const REPORT_TIMEOUT_MS = 75_000;
const EXPORT_TIMEOUT_MS = 180_000;

export interface DatedReport {
  query: ReportQuery;
  report: Report;
  fetchedAt: string;
  /** The server could not be reached, and this is the phone's copy. */
  isCached?: boolean;
}

export interface Reports {
  /** Falls back to the phone's copy, if its last report was for the same query. */
  fetchReport: (query: ReportQuery) => Promise<DatedReport>;
  shareWorkbook: (query: ReportQuery, fileName: string) => Promise<void>;
  shareFarmWorkbook: (farmId: string, fileName: string) => Promise<void>;
}

export function createReports({ api, clock, device, openCache }: UserContext): Reports {
  const stored = openCache<DatedReport>('reports');

  return {
    async fetchReport(query) {
      try {
        const report = await api.get('/reports', { query, timeoutMs: REPORT_TIMEOUT_MS });
        const last = { query, report, fetchedAt: clock.getTimestamp() };
        runInBackground(stored.save({ last }));
        return last;
      } catch (error) {
        const last = await stored.load('last');
        if (!last || JSON.stringify(last.query) !== JSON.stringify(query)) throw error;
        return { ...last, report: migrateReport(last.report), isCached: true };
      }
    },

    async shareWorkbook(query, fileName) {
      const content = await api.downloadFile('/reports/export', {
        query: { ...query, language: getLanguage() },
        mimeType: WORKBOOK_MIME_TYPE,
        timeoutMs: EXPORT_TIMEOUT_MS,
      });
      await device.shareFile({ name: fileName, mimeType: WORKBOOK_MIME_TYPE, content });
    },

    async shareFarmWorkbook(id, fileName) {
      const content = await api.downloadFile('/farms/{id}/export', {
        path: { id },
        query: { language: getLanguage() },
        mimeType: WORKBOOK_MIME_TYPE,
        timeoutMs: EXPORT_TIMEOUT_MS,
      });
      await device.shareFile({ name: fileName, mimeType: WORKBOOK_MIME_TYPE, content });
    },
  };
}

/** A report that an earlier release cached has no rejected quantities. These are the rows that show them. */
function migrateReport(report: Report): Report {
  function addRejected<Row extends ReportFigures>(row: Row): Row {
    const { rejectedHead = 0, rejectedWeightKg = 0 } = row;
    return { ...row, rejectedHead, rejectedWeightKg };
  }
  return {
    ...report,
    totals: addRejected(report.totals),
    byPlant: report.byPlant.map(addRejected),
    byRegion: report.byRegion.map(addRejected),
  };
}
