import { MAX_ROLES } from '@goodround/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FormChoice, FormText } from '@/components/ui/FormFields';
import { Section } from '@/components/ui/Section';
import type { Form } from '@/hooks/useCheckedForm';
import { newRole, type CampaignValues, type TimeDraft } from '@/utils/campaignValues';
import { TimeField } from './TimeField';

const MODES = [
  { value: 'in_person', label: 'In person' },
  { value: 'virtual', label: 'Virtual' },
];

function RoleCard({ form, index }: { form: Form<CampaignValues>; index: number }): ReactElement {
  const { roles } = form.values;
  const role = roles[index]!;
  const name = `roles[${index}]` as const;

  // Most shifts end on the day they start, so the end follows until it is set apart.
  function setStart(shiftStart: TimeDraft): void {
    const follows = [role.shiftStart.day, ''].includes(role.shiftEnd.day);
    form.set(name, {
      ...role,
      shiftStart,
      shiftEnd: follows ? { ...role.shiftEnd, day: shiftStart.day } : role.shiftEnd,
    });
  }

  return (
    <View className="gap-3 rounded-xl border border-line p-3">
      <FormText form={form} name={`${name}.title`} label="Role title" placeholder="Sorter, driver, tutor" />
      <TimeField
        label="Shift start"
        value={role.shiftStart}
        onChange={setStart}
        error={form.errorOf(`${name}.shiftStart`)}
      />
      <TimeField
        label="Shift end"
        value={role.shiftEnd}
        onChange={(shiftEnd) => form.set(name, { ...role, shiftEnd })}
        error={form.errorOf(`${name}.shiftEnd`)}
      />
      <FormText
        form={form}
        name={`${name}.slots`}
        label="Slots"
        placeholder="How many people"
        inputMode="numeric"
      />
      <FormChoice form={form} name={`${name}.mode`} label="Mode" options={MODES} />
      <FormText
        form={form}
        name={`${name}.location`}
        label={role.mode === 'virtual' ? 'How to join' : 'Where to go'}
        hint={role.mode === 'virtual' ? 'Only approved volunteers see this.' : undefined}
      />
      <Button
        compact
        variant="plainDanger"
        label="Remove this shift"
        onPress={() =>
          form.set(
            'roles',
            roles.filter((_, at) => at !== index),
          )
        }
      />
    </View>
  );
}

export function RoleFields({ form }: { form: Form<CampaignValues> }): ReactElement {
  const { roles } = form.values;
  return (
    <Section title="Roles and shifts" hint="Shifts with the same title are shown together.">
      {roles.map((_, index) => (
        <RoleCard key={index} form={form} index={index} />
      ))}
      {roles.length < MAX_ROLES && (
        <Button
          compact
          variant="secondary"
          icon="add"
          label="Add a shift"
          onPress={() => form.set('roles', [...roles, newRole(roles.at(-1))])}
        />
      )}
    </Section>
  );
}
