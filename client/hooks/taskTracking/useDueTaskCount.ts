export const useDueTaskCount = () => 0;
