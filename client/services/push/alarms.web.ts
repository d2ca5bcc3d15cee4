/** A browser cannot schedule a notification. */
export const alarms = undefined;
