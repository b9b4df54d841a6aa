import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { FieldError } from '@/components/ui/Field';
import type { TimeDraft } from '@/utils/campaignValues';

interface TimeFieldProps {
  label: string;
  value: TimeDraft;
  error?: string;
  onChange: (value: TimeDraft) => void;
}

export function TimeField({ label, value, error, onChange }: TimeFieldProps): ReactElement {
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-2">
        <DateTimeField
          mode="date"
          label={`${label} date`}
          value={value.day}
          onChange={(day) => onChange({ ...value, day })}
          className="min-w-36 flex-1"
        />
        <DateTimeField
          mode="time"
          label={`${label} time`}
          value={value.time}
          onChange={(time) => onChange({ ...value, time })}
          className="min-w-36 flex-1"
        />
      </View>
      <FieldError error={error} />
    </View>
  );
}
