// Apart from the schemas, so that the thread which reads a sheet starts without loading zod.
export const MAX_FILE_BYTES = 50 * 1024 * 1024;
export const FILE_TOO_LARGE = 'Files can be up to 50 MB.';
export const DAILY_UPLOAD_BYTES = 2 * 1024 ** 3;
export const MAX_ATTACHMENTS = 10;
export const MAX_SHEET_ROWS = 500_000;
export const MAX_SHEET_COLUMNS = 1000;
