import type { ReactElement, ReactNode } from 'react';
import { Text, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { TONES, type Tone } from '@/utils/theme';
import { Icon, type IconName } from './Icon';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  info: 'information-circle',
  good: 'checkmark-circle',
  caution: 'warning',
  danger: 'alert-circle',
};

interface NoticeProps {
  /** Nothing is drawn without one. */
  message: string | null | undefined;
  tone?: Tone;
  /** A button under the message. */
  children?: ReactNode;
  className?: string;
}

export function Notice({
  message,
  tone = 'info',
  children,
  className = '',
}: NoticeProps): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  const { color, tint } = TONES[tone];
  return (
    <View className={`gap-2 rounded-xl p-3 ${className}`} style={{ backgroundColor: tint }}>
      <View className="flex-row gap-2">
        <Icon name={ICONS[tone]} color={color} />
        <Text
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live="polite"
          className="flex-1 text-sm"
          style={{ color }}
        >
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
