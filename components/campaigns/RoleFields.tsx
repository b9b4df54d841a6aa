import { dayHasPassed, formatDay, MAX_ROLES } from '@goodround/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FormChoice, FormText } from '@/components/ui/FormFields';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import type { Form } from '@/hooks/useCheckedForm';
import { newRole, type CampaignValues, type RoleValues, type TimeDraft } from '@/utils/campaignValues';
import { TimeField } from './TimeField';

const MODES = [
  { value: 'in_person', label: 'In person' },
  { value: 'virtual', label: 'Virtual' },
];

/** Such a shift can be saved, but is more often a slip. */
function doubtAbout(
  { shiftStart, shiftEnd }: RoleValues,
  { endAt, timeZone }: CampaignValues,
): string | null {
  if (shiftEnd.day && dayHasPassed(shiftEnd.day, timeZone))
    return 'That day is past, so nobody can pledge to this shift.';
  if (!endAt.day || shiftStart.day <= endAt.day) return null;
  return 'This shift is after the campaign ends, when pledging closes. To keep it open, choose a later end above.';
}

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
      <Notice tone="caution" message={doubtAbout(role, form.values)} />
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

interface RoleFieldsProps {
  form: Form<CampaignValues>;
  /** The roles as the form opened with them. */
  initial: RoleValues[];
}

export function RoleFields({ form, initial }: RoleFieldsProps): ReactElement {
  const { roles } = form.values;
  // Saving refuses to remove a shift that has pledges, and the other edits should not be lost for that.
  const removed = initial.filter(({ id }) => id && !roles.some((role) => role.id === id));
  return (
    <Section title="Roles and shifts" hint="Shifts with the same title are shown together.">
      {roles.map((_, index) => (
        <RoleCard key={index} form={form} index={index} />
      ))}
      {removed.map((role) => (
        <Button
          key={role.id}
          compact
          variant="plain"
          icon="arrow-undo-outline"
          label={`Put back ${role.title}, ${formatDay(role.shiftStart.day)}`}
          onPress={() => form.set('roles', [...roles, role])}
        />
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
