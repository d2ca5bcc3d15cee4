import { Platform } from 'react-native';
import { Notice } from '@/components/ui';

const IOS_LIMIT =
  'Calls ring only while Muster is open. When it is closed, messages and alerts can be hours late. ' +
  'Task reminders that this phone already knows of still come on time.';

/** Only Android can stay connected. */
export const StayConnectedOffer = () => null;

export const PhoneDeliverySettings = () => (Platform.OS === 'ios' ? <Notice variant="info" text={IOS_LIMIT} /> : null);
