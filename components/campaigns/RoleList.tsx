import { countOf, isOpen, isOver, type Campaign, type VolunteerRole } from '@goodround/contract';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FactsCard } from '@/components/ui/FactsCard';
import { Pill } from '@/components/ui/Pill';
import { Aside } from '@/components/ui/Prose';
import { Section } from '@/components/ui/Section';
import { openSignedIn } from '@/hooks/signInGate';
import { useHasPassed } from '@/hooks/useHasPassed';
import { useOffline } from '@/stores/offline';
import { useUser } from '@/stores/session';
import { describeShift, describeWhere } from '@/utils/labels';

function describeSlots({ slots, filled }: VolunteerRole): string {
  return filled < slots
    ? `${slots - filled} of ${countOf(slots, 'slot')} open`
    : 'Full. You can pledge in case a slot opens.';
}

function Shift({ campaign, role }: { campaign: Campaign; role: VolunteerRole }): ReactElement {
  const offline = useOffline();
  const isOwn = useUser()?.orgId === campaign.orgId;
  const hasEnded = useHasPassed(role.shiftEnd);
  const isPledged = campaign.pledgedRoleIds.includes(role.id);
  const when = describeShift(role, campaign.timeZone);
  return (
    <View className="flex-row items-center gap-3 border-t border-line pt-3">
      <View className="flex-1 gap-0.5">
        <Text className="text-sm font-medium text-ink">{when}</Text>
        <Aside>{describeWhere(role)}</Aside>
        <Aside>
          {hasEnded
            ? 'This shift has ended.'
            : isOver(campaign.state)
              ? 'Pledging has closed.'
              : describeSlots(role)}
        </Aside>
      </View>
      {isPledged && <Pill tone="good" icon="checkmark" label="Pledged" />}
      {isOpen(campaign.state) && !hasEnded && !isOwn && !isPledged && (
        <Button
          compact
          label="Pledge"
          accessibilityLabel={`Pledge: ${role.title}, ${when}`}
          disabled={offline}
          onPress={() =>
            openSignedIn({ name: 'Pledge', params: { campaignId: campaign.id, roleId: role.id } })
          }
        />
      )}
    </View>
  );
}

/** A role is one shift, so those of one title are shown together. */
export function RoleList({ campaign }: { campaign: Campaign }): ReactElement {
  const titles = [...new Set(campaign.roles.map(({ title }) => title))];
  return (
    <Section title="Roles">
      {titles.length === 0 && <Aside>No shifts are posted yet.</Aside>}
      {titles.map((title) => (
        <FactsCard key={title}>
          <Text className="text-base font-semibold text-ink">{title}</Text>
          {campaign.roles
            .filter((role) => role.title === title)
            .map((role) => (
              <Shift key={role.id} campaign={campaign} role={role} />
            ))}
        </FactsCard>
      ))}
    </Section>
  );
}
