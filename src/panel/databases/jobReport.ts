const steps = ['lock', 'check', 'connect', 'safety', 'keep-triggers', 'import', 'put-triggers'] as const;

/** What db-job.sh has printed so far. */
export interface JobReport {
  pid?: number;
  step?: (typeof steps)[number];
  /** Absent while the job runs, and for good if it was killed. */
  exit?: number;
  file?: { lines: number; tables: number; isComplete: boolean; namesDatabase: boolean };
  /** How many .sql files a zip from the phone holds, unless that is one. */
  sqlFiles?: number;
  liveTables?: number;
  /** Those that were put back after the import. */
  triggers: string[];
  /** The words of MySQL and the other tools. */
  errors: string[];
}

const fileLine = /^lines=(\d+) tables=(\d+) completed=(\d) switches=(\d+)$/;

export function parseJobReport(output: string): JobReport {
  const report: JobReport = { triggers: [], errors: [] };
  // What follows the last line end is still being written: `exit=1` could yet become `exit=143`.
  for (const line of output.split('\n').slice(0, -1)) {
    const [, key, value = ''] = /^(pid|step|exit|live_tables|sql_files|trigger)=(.+)$/.exec(line) ?? [];
    const [, lines, tables = 0, completed, switches] = fileLine.exec(line)?.map(Number) ?? [];

    if (key === 'pid' || key === 'exit') report[key] = Number(value);
    else if (key === 'live_tables') report.liveTables = Number(value);
    else if (key === 'sql_files') report.sqlFiles = Number(value);
    else if (key === 'step') report.step = steps.find((step) => step === value) ?? report.step;
    else if (key === 'trigger') report.triggers.push(value);
    else if (lines !== undefined) {
      report.file = { lines, tables, isComplete: completed === 1, namesDatabase: switches !== 0 };
    } else if (line.trim() && !/Deprecated program name/.test(line)) report.errors.push(line.trim());
  }
  return report;
}

export const reached = ({ step }: JobReport, wanted: (typeof steps)[number]) =>
  step !== undefined && steps.indexOf(step) >= steps.indexOf(wanted);

export const wasInterrupted = ({ exit }: JobReport) => exit === undefined || exit === 143;
