import { formatDay, fromWallTime, toWallTime } from '@goodround/contract';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, Pressable, Text } from 'react-native';
import { deviceTimeZone } from '@/utils/deviceTimeZone';
import { Button } from './Button';
import { Field, inputBoxClass, type FieldLabels } from './Field';
import { Icon } from './Icon';
import { Sheet } from './Sheet';

export interface DateTimeFieldProps extends FieldLabels {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, or empty. */
  value: string;
  onChange: (value: string) => void;
}

// The value is a wall-clock reading, so the picker works in a zone whose clocks never change.
const ZONE = 'UTC';

function toDate(mode: DateTimeFieldProps['mode'], value: string): Date {
  const today = toWallTime(new Date(), deviceTimeZone()).day;
  const reading =
    mode === 'date' ? { day: value || today, time: '12:00' } : { day: today, time: value || '09:00' };
  return new Date(fromWallTime(reading, ZONE));
}

export function DateTimeField({ mode, value, onChange, ...labels }: DateTimeFieldProps): ReactElement {
  const [picking, setPicking] = useState<Date>();
  const timeText = (): string =>
    toDate(mode, value).toLocaleTimeString('en-US', { timeZone: ZONE, hour: 'numeric', minute: '2-digit' });
  const shown = value && (mode === 'date' ? formatDay(value) : timeText());
  const close = (): void => setPicking(undefined);

  function pick(date: Date): void {
    close();
    onChange(toWallTime(date, ZONE)[mode === 'date' ? 'day' : 'time']);
  }

  // Android's picker is a dialog of its own.
  function open(): void {
    Keyboard.dismiss();
    const start = toDate(mode, value);
    if (Platform.OS !== 'android') return setPicking(start);
    DateTimePickerAndroid.open({
      mode,
      timeZoneName: ZONE,
      value: start,
      onValueChange: (_event, date) => pick(date),
    });
  }

  return (
    <Field {...labels}>
      <Pressable
        role="button"
        aria-label={labels.label}
        aria-valuetext={shown}
        onPress={open}
        className={`${inputBoxClass(labels.error)} gap-2 px-3 active:opacity-70`}
      >
        <Text className={`flex-1 text-base ${shown ? 'text-ink' : 'text-hint'}`}>{shown || 'Choose'}</Text>
        <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} />
      </Pressable>
      {picking && (
        <Sheet visible title={labels.label} onClose={close}>
          <DateTimePicker
            testID="date-time-picker"
            mode={mode}
            timeZoneName={ZONE}
            display="spinner"
            themeVariant="light"
            value={picking}
            onValueChange={(_event, date) => setPicking(date)}
          />
          <Button label="Done" onPress={() => pick(picking)} />
        </Sheet>
      )}
    </Field>
  );
}
