import { hasVolunteersToCome, isOver, type Campaign } from '@goodround/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cancelCampaign, publishCampaign } from '@/api/campaigns';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Notice } from '@/components/ui/Notice';
import { useAction } from '@/hooks/useAction';
import { useOffline } from '@/stores/offline';
import { outlastDoubleTap } from '@/utils/outlastDoubleTap';

export function OrganizerActions({
  campaign: { id, state, raisedCents, roles },
}: {
  campaign: Campaign;
}): ReactElement | null {
  const navigation = useNavigation();
  const offline = useOffline();
  const publishing = useAction(() => outlastDoubleTap(publishCampaign(id)));
  if (isOver(state)) {
    return hasVolunteersToCome(roles) ? (
      <ConfirmButton
        compact
        label="Call off the remaining shifts"
        question="Call off the remaining shifts?"
        message="Pledges for shifts not yet begun are cancelled, and their volunteers are told."
        confirmLabel="Yes, call them off"
        act={() => cancelCampaign(id)}
      />
    ) : null;
  }
  const closing = raisedCents > 0 ? 'End early' : 'Cancel campaign';
  return (
    <View className="gap-2">
      <Notice tone="caution" message={state === 'draft' ? 'This is a draft. Only you can see it.' : null}>
        <Button compact label="Publish" busy={publishing.busy} disabled={offline} onPress={publishing.run} />
      </Notice>
      <Notice tone="danger" message={publishing.error} />
      <View className="flex-row gap-2">
        <Button
          compact
          variant="secondary"
          icon="create-outline"
          label="Edit"
          onPress={() => navigation.navigate('CampaignEditor', { id })}
          className="flex-1"
        />
        <ConfirmButton
          compact
          label={closing}
          question={raisedCents > 0 ? 'End this campaign now?' : 'Cancel this campaign?'}
          message="It stops taking gifts and pledges, and volunteers for shifts not yet begun are told. Gifts already made and coupons already issued stand. This cannot be undone."
          confirmLabel={`Yes, ${closing.toLowerCase()}`}
          act={() => cancelCampaign(id)}
          className="flex-1"
        />
      </View>
    </View>
  );
}
