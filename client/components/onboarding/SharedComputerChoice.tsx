import { MINUTE, SHARED_COMPUTER_IDLE_MS } from '@muster/contract';
import { useEffect, useState } from 'react';
import { Checkbox } from '@/components/ui';
import { CLIENT_KIND } from '@/services/session/refreshToken';
import { isSharedComputer, onChangeInOtherTab, setSharedComputer } from '@/services/storage/deviceStore';

export function SharedComputerChoice() {
  const [isShared, setShared] = useState(isSharedComputer);
  useEffect(() => onChangeInOtherTab(() => setShared(isSharedComputer())), []);
  if (CLIENT_KIND !== 'web') return null;
  const minutes = SHARED_COMPUTER_IDLE_MS / MINUTE;
  return (
    <Checkbox
      label="This is a shared computer"
      detail={
        isShared ? `You are signed out when you close the last tab, or after ${minutes} idle minutes.` : undefined
      }
      checked={isShared}
      onChange={(checked) => (setSharedComputer(checked), setShared(checked))}
    />
  );
}
