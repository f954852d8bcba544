/** The parts of a Bugsnag event that can name a person. The phone, the web and the server all have them. */
export interface CrashReport {
  errors: { errorClass: string; errorMessage: string; stacktrace: { file?: string }[] }[];
  device: { id?: string; hostname?: string };
  request: object;
  breadcrumbs: { type: string }[];
}

// The engine writes these from the code itself. Any other message may quote what someone typed.
const ENGINE_ERRORS = ['TypeError', 'ReferenceError', 'RangeError'];
const QUOTED = /"[^"]*"|'[^']*'/g;
const PROPERTY_NAME = /^'[a-z_$][\w$]*'$/i;
const VALUES = /\S*[@/?=]\S*|\S{60,}|\+?\d[\d\s-]{3,}\d/g;

const withoutValues = (message: string): string =>
  message.replace(QUOTED, quoted => (PROPERTY_NAME.test(quoted) ? quoted : '…')).replace(VALUES, '…');

/** Leaves what went wrong, where in the code, and the user's id. */
export function scrubCrashReport(report: CrashReport): void {
  for (const error of report.errors) {
    error.errorMessage = ENGINE_ERRORS.includes(error.errorClass) ? withoutValues(error.errorMessage) : '';
    error.stacktrace.forEach(frame => (frame.file = frame.file?.replace(/[?#].*/, '')));
  }
  delete report.device.id;
  delete report.device.hostname;
  report.request = {};
  // Bugsnag copies here whatever was thrown that is not an Error, and has no call that clears every section.
  Object.assign(report, { _metadata: {} });
  report.breadcrumbs = report.breadcrumbs.filter(crumb => crumb.type === 'navigation');
}
