import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { colors } from '@/utils/theme';

interface SignInIntroProps {
  icon: IconName;
  title: string;
  message: string;
}

export function SignInIntro({ icon, title, message }: SignInIntroProps): ReactElement {
  return (
    <View className="items-center gap-2 pt-4">
      <View className="mb-2 h-20 w-20 items-center justify-center rounded-2xl bg-accent">
        <Icon name={icon} size={40} color={colors.surface} />
      </View>
      <Text role="heading" aria-level={2} className="text-center text-2xl font-bold text-ink">
        {title}
      </Text>
      <Text className="max-w-full text-center text-base text-muted">{message}</Text>
    </View>
  );
}
