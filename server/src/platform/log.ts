import { levels, pino, type DestinationStream, type Logger } from 'pino';
import type { ReportCrash } from './crashes';

interface LoggedError {
  type: string;
  code?: unknown;
  constraint?: unknown;
  message?: string;
  stack?: string;
}

/** Messages from the database, mail servers and providers can quote people's data, so only code and place are kept. */
function describeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const { code, constraint } = error as Error & Partial<LoggedError>;
  const stack = error.stack
    ?.split('\n')
    .filter(line => /^\s+at /.test(line))
    .join('\n');
  return {
    type: error.constructor.name,
    code,
    constraint,
    stack,
    message: code === undefined ? error.message : undefined,
  };
}

/** Whatever is logged as an error, with `err`, is also a crash report. */
export const createLogger = (level: string, report: ReportCrash, destination?: DestinationStream): Logger =>
  pino(
    {
      level,
      base: undefined,
      serializers: { err: describeError },
      hooks: {
        logMethod(args, write, severity) {
          const { err, userId, route } = args[0] as { err?: unknown; userId?: string; route?: string };
          if (levels.labels[severity] === 'error' && err instanceof Error) {
            report(err, userId, route);
          }
          write.apply(this, args);
        },
      },
    },
    destination,
  );
