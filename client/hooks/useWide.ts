import { Platform, useWindowDimensions } from 'react-native';

const WIDE_FROM = 900;

/** Whether there is room for the rail, a list and the detail beside it. */
export const useWide = () => useWindowDimensions().width >= WIDE_FROM;

/** Whether this is a wide browser window, which is taken to have a keyboard. */
export const useAtDesk = () => useWide() && Platform.OS === 'web';
