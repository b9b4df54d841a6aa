import type { Campaign, VolunteerRole } from '@goodround/contract';
import { newPledgeSchema } from '@goodround/contract/schemas';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';
import { createPledge } from '@/api/pledges';
import { Field } from '@/components/ui/Field';
import { FormText } from '@/components/ui/FormFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Aside, Subject } from '@/components/ui/Prose';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import type { ScreenProps } from '@/types/navigation';
import { describeShift, describeWhere } from '@/utils/labels';
import { colors } from '@/utils/theme';

export function PledgeForm({ campaign, roleId }: { campaign: Campaign; roleId: string }): ReactElement {
  const navigation = useNavigation<ScreenProps<'Pledge'>['navigation']>();
  const [openedAt] = useState(() => new Date().toISOString());
  const form = useCheckedForm({
    defaults: { roleId, note: '' },
    schema: newPledgeSchema,
    save: createPledge,
    onDone: () => navigation.popTo('Tabs', { screen: 'Activity', params: { tab: 'pledges' } }),
  });
  // The shift that a guest tapped stays, even where signing in shows it to be pledged already.
  const isOffered = ({ id, shiftEnd }: VolunteerRole): boolean =>
    shiftEnd > openedAt && (id === form.values.roleId || !campaign.pledgedRoleIds.includes(id));
  return (
    <FormScreen form={form} submitLabel="Submit pledge">
      <Subject title={campaign.title} aside={campaign.orgName} />
      <Notice
        tone="caution"
        message={
          campaign.orgVerified
            ? null
            : 'We have not verified this nonprofit. Check who they are before you go.'
        }
      />
      <Field label="Role and shift" error={form.errorOf('roleId')}>
        <View role="radiogroup" aria-label="Role and shift" className="gap-2">
          {campaign.roles.filter(isOffered).map((role) => {
            const isChosen = role.id === form.values.roleId;
            return (
              <Pressable
                key={role.id}
                role="radio"
                aria-checked={isChosen}
                onPress={() => form.set('roleId', role.id)}
                className={`flex-row items-center gap-3 rounded-xl border p-3 active:opacity-70 ${isChosen ? 'border-accent bg-accent-tint' : 'border-line'}`}
              >
                <Icon
                  name={isChosen ? 'radio-button-on' : 'radio-button-off'}
                  color={colors.accent.DEFAULT}
                />
                <View className="flex-1">
                  <Text className="text-base font-semibold text-ink">{role.title}</Text>
                  <Aside>{describeShift(role, campaign.timeZone)}</Aside>
                  {isChosen && <Aside>{describeWhere(role)}</Aside>}
                </View>
              </Pressable>
            );
          })}
        </View>
      </Field>
      <FormText
        form={form}
        name="note"
        label="Note (optional)"
        multiline
        hint="The organizer will see your name, e-mail address and this note."
      />
    </FormScreen>
  );
}
