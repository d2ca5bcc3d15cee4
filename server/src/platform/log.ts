import { destination, pino, type Logger } from 'pino';
import type { Config } from './config';

/** JSON lines on standard error. Of an error only these fields are kept: drivers attach query values to others. */
export const createLogger = (config: Config): Logger =>
  pino(
    {
      level: config.logLevel,
      serializers: { err: ({ name, code, stack }: NodeJS.ErrnoException) => ({ name, code, stack }) },
    },
    destination(2),
  );
