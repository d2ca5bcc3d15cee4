import { accounts } from './accounts';
import { adminConsole } from './adminConsole';
import { announcements } from './announcements';
import { apiTokens } from './apiTokens';
import { audit } from './audit';
import { backgroundWork } from './backgroundWork';
import { calls } from './calls';
import { chat } from './chat';
import { directory } from './directory';
import { files } from './files';
import { forms } from './forms';
import { groups } from './groups';
import { hubs } from './hubs';
import { notifications } from './notifications';
import type { Feature } from './platform';
import { scim } from './scim';
import { siteDevices } from './siteDevices';
import { sites } from './sites';
import { tasks } from './tasks';
import { workCredentials } from './workCredentials';

/** Their listeners run in this order. */
export const features: Feature[] = [
  audit,
  files,
  notifications,
  directory,
  accounts,
  workCredentials,
  adminConsole,
  backgroundWork,
  groups,
  chat,
  sites,
  siteDevices,
  apiTokens,
  scim,
  announcements,
  tasks,
  forms,
  hubs,
  calls,
];
