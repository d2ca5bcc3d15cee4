import { useWindowDimensions } from 'react-native';

const ROOMY_FROM = 1180;

/** Whether a page beside the admin's menu has room for several columns. */
export const useRoomy = () => useWindowDimensions().width >= ROOMY_FROM;
