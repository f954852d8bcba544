/** The parts of a Bugsnag event that can name a person. The phone, the web and the server all have them. */
export interface CrashReport {
  errors: { errorClass: string; errorMessage: string; stacktrace: { file?: string }[] }[];
  device: { id?: string; hostname?: string };
  request: object;
  breadcrumbs: { type: string }[];
}

// The engine writes these from the code itself. Any other message may quote what someone typed.
const ENGINE_ERRORS = ['TypeError', 'ReferenceError', 'RangeError'];
const VALUES = /\S*[@/?=]\S*|"[^"]*"|\+?\d[\d\s-]{3,}\d/g;

/** Leaves what went wrong, where in the code, and the user's id. */
export function scrubCrashReport(report: CrashReport): void {
  for (const error of report.errors) {
    error.errorMessage = ENGINE_ERRORS.includes(error.errorClass)
      ? error.errorMessage.replace(VALUES, '…')
      : '';
    error.stacktrace.forEach(frame => (frame.file = frame.file?.replace(/[?#].*/, '')));
  }
  delete report.device.id;
  delete report.device.hostname;
  report.request = {};
  report.breadcrumbs = report.breadcrumbs.filter(crumb => crumb.type === 'navigation');
}
