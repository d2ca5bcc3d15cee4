import { Platform } from 'react-native';

const open = new Set<symbol>();

/** Wraps a picker, permission dialog or share sheet. Android reports these as the app going to the background. */
export async function duringSystemScreen<Result>(show: () => Promise<Result>): Promise<Result> {
  const screen = Symbol();
  open.add(screen);
  try {
    return await show();
  } finally {
    open.delete(screen);
  }
}

/** A picker never answers once Android has destroyed the activity behind it. The screens are unmounted then. */
export const forgetSystemScreens = () => open.clear();

export const isBehindSystemScreen = () => Platform.OS === 'android' && open.size > 0;
