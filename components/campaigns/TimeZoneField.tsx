import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { deviceTimeZone } from '@/utils/deviceTimeZone';

const ZONES: Record<string, string> = {
  'America/New_York': 'Eastern',
  'America/Chicago': 'Central',
  'America/Denver': 'Mountain',
  'America/Phoenix': 'Arizona',
  'America/Los_Angeles': 'Pacific',
  'America/Anchorage': 'Alaska',
  'America/Adak': 'Aleutian',
  'Pacific/Honolulu': 'Hawaii',
  'America/Puerto_Rico': 'Atlantic',
  'Pacific/Guam': 'Guam',
  'Pacific/Pago_Pago': 'Samoa',
};

const nameOfZone = (zone: string): string => `${ZONES[zone] ?? zone.replaceAll('_', ' ')} time`;

export function TimeZoneField({
  value,
  onChange,
}: {
  value: string;
  onChange: (zone: string) => void;
}): ReactElement {
  const [choosing, setChoosing] = useState(false);
  function choose(zone: string): void {
    onChange(zone);
    setChoosing(false);
  }
  return (
    <>
      <Button
        compact
        variant="plain"
        icon="globe-outline"
        label={`Times are in ${nameOfZone(value)}. Change`}
        onPress={() => setChoosing(true)}
      />
      <Sheet visible={choosing} title="Time zone" onClose={() => setChoosing(false)}>
        <View role="radiogroup" aria-label="Time zone" className="flex-row flex-wrap gap-2">
          {[...new Set([...Object.keys(ZONES), deviceTimeZone(), value])].map((zone) => (
            <Chip
              key={zone}
              label={nameOfZone(zone)}
              selected={zone === value}
              onPress={() => choose(zone)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
