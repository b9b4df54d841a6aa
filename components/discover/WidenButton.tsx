import { WIDEN_STEPS } from '@goodround/contract';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { Button } from '@/components/ui/Button';
import { openSignedIn } from '@/hooks/signInGate';
import { useUser } from '@/stores/session';

interface WidenButtonProps {
  widen: number;
  onWiden: (miles: number) => void;
}

/** Names the next step. Past the last one there is nobody left to find, so it invites someone to be the first. */
export function WidenButton({ widen, onWiden }: WidenButtonProps): ReactElement {
  const next = WIDEN_STEPS.find((miles) => miles > widen);
  const hasOrg = Boolean(useUser()?.orgId);
  if (next)
    return <Button label={`Widen radius to ${next} mi`} variant="secondary" onPress={() => onWiden(next)} />;
  return (
    <>
      <Text className="text-center text-sm text-muted">
        Know a group that serves this area? A profile is free.
      </Text>
      <Button
        label={hasOrg ? 'Edit your nonprofit' : 'List a nonprofit'}
        variant="secondary"
        onPress={() => openSignedIn({ name: 'OrgEditor' })}
      />
    </>
  );
}
