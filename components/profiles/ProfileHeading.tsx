import type { Org, ProfileKind, Sponsor } from '@goodround/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Pill } from '@/components/ui/Pill';
import { Title } from '@/components/ui/Prose';
import { StatePill } from '@/components/ui/StatePill';
import { describeScore, nameOf } from '@/utils/labels';

export function ProfileHeading({
  kind,
  profile,
}: {
  kind: ProfileKind;
  profile: Org | Sponsor;
}): ReactElement {
  return (
    <View className="flex-row items-center gap-4">
      <Avatar name={nameOf(profile)} imageUrl={profile.thumbnailUrl} kind={kind} size={64} />
      <View className="flex-1 gap-1">
        <Title>{nameOf(profile)}</Title>
        <View className="flex-row flex-wrap gap-1.5">
          <Pill tone="info" icon="trending-up" label={describeScore(profile.impactScore)} />
          {profile.ownerUserId && <StatePill state={profile.status} />}
        </View>
      </View>
    </View>
  );
}
