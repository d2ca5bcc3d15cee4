import { printAsync } from 'expo-print';

export const printPage = (html: string): Promise<void> => printAsync({ html });
