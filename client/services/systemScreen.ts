import { Platform } from 'react-native';

let open = 0;

/** Wraps a picker, permission dialog or share sheet. Android reports these as the app going to the background. */
export async function duringSystemScreen<Result>(show: () => Promise<Result>): Promise<Result> {
  open++;
  try {
    return await show();
  } finally {
    open--;
  }
}

export const isBehindSystemScreen = () => Platform.OS === 'android' && open > 0;
