import { pino, type DestinationStream, type Logger } from 'pino';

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

export const createLogger = (level: string, destination?: DestinationStream): Logger =>
  pino({ level, base: undefined, serializers: { err: describeError } }, destination);
