import { accounts } from './accounts';
import { audit } from './audit';
import { chat } from './chat';
import { directory } from './directory';
import { files } from './files';
import { notifications } from './notifications';
import type { Feature } from './platform';
import { tasks } from './tasks';

/** In dependency order, which is also the order in which their tables are created. */
export const features: Feature[] = [audit, files, notifications, directory, accounts, chat, tasks];
