import type { TargetType } from '@goodround/contract';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { AVATAR_GRADIENTS, colors, type Gradient } from '@/utils/theme';
import { GradientBox } from './GradientBox';
import { Icon, type IconName } from './Icon';

interface AvatarProps {
  name: string;
  imageUrl?: string | null;
  /** Shown in place of the initials. */
  icon?: IconName;
  /** People and nonprofits are round; sponsors and campaigns are square. */
  kind?: TargetType | 'person';
  size?: number;
}

function initialsOf(name: string): string {
  const words = name.match(/[\p{L}\p{N}]\S*/gu) ?? [];
  return words
    .slice(0, 2)
    .map(([letter]) => letter)
    .join('')
    .toUpperCase();
}

function gradientOf(name: string): Gradient {
  const hash = [...name].reduce((total, letter) => (total * 31 + letter.charCodeAt(0)) % 1009, 0);
  return AVATAR_GRADIENTS[hash % AVATAR_GRADIENTS.length] ?? AVATAR_GRADIENTS[0];
}

export function Avatar({ name, imageUrl, icon, kind = 'person', size = 56 }: AvatarProps): ReactElement {
  const isRound = kind === 'person' || kind === 'org';
  const box = { width: size, height: size, borderRadius: size / (isRound ? 2 : 4) };
  return (
    <View aria-hidden className="overflow-hidden" style={box}>
      {/* The initials lie beneath the picture, and show while it loads or if it cannot. */}
      <GradientBox
        colors={gradientOf(name)}
        style={{ flex: 1, alignItems: 'center', justifyContent: 'center' }}
      >
        {icon ? (
          <Icon name={icon} size={size * 0.46} color={colors.surface} />
        ) : (
          <Text
            allowFontScaling={false}
            className="font-semibold text-surface"
            style={{ fontSize: size * 0.36 }}
          >
            {initialsOf(name)}
          </Text>
        )}
      </GradientBox>
      {imageUrl ? (
        <Image
          source={imageUrl}
          recyclingKey={imageUrl}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
