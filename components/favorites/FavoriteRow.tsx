import type { Favorite } from '@goodround/contract';
import { useNavigation } from '@react-navigation/native';
import { impactAsync } from 'expo-haptics';
import { useEffect, useRef, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { removeFavorite } from '@/api/favorites';
import { Avatar } from '@/components/ui/Avatar';
import { FieldError } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { ItemRow } from '@/components/ui/ItemRow';
import { useAction } from '@/hooks/useAction';
import { useOffline } from '@/stores/offline';
import { outlastDoubleTap } from '@/utils/outlastDoubleTap';
import { DETAIL_SCREENS } from '@/utils/screenNames';
import { colors } from '@/utils/theme';

function RemoveLabel(): ReactElement {
  return (
    <View aria-hidden className="w-28 items-center justify-center bg-danger">
      <Text className="font-semibold text-surface">Remove</Text>
    </View>
  );
}

/** Removed by a swipe, or by its button for those who cannot swipe. */
export function FavoriteRow({ favorite }: { favorite: Favorite }): ReactElement {
  const { targetType, targetId, name, orgName, thumbnailUrl } = favorite;
  const navigation = useNavigation();
  const offline = useOffline();
  const swipeable = useRef<SwipeableMethods>(null);
  const isSwiping = useRef(false);
  const removal = useAction(() => outlastDoubleTap(removeFavorite(favorite)));
  useEffect(() => {
    if (removal.error) swipeable.current?.close();
  }, [removal.error]);

  function removeBySwipe(): void {
    void impactAsync();
    removal.run();
  }

  return (
    <Swipeable
      ref={swipeable}
      enabled={!offline}
      overshootRight={false}
      renderRightActions={() => <RemoveLabel />}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableOpen={removeBySwipe}
    >
      <View className="flex-row items-center bg-canvas pr-2">
        <View className="flex-1">
          <ItemRow
            title={name}
            subtitle={orgName ?? undefined}
            detail={<FieldError error={removal.error} />}
            leading={<Avatar name={name} imageUrl={thumbnailUrl} kind={targetType} />}
            // In a browser, the end of a swipe is also a click.
            onPress={() =>
              isSwiping.current || navigation.navigate(DETAIL_SCREENS[targetType], { id: targetId })
            }
          />
        </View>
        <IconButton
          icon="heart"
          label={`Remove ${name}`}
          color={colors.accent.DEFAULT}
          disabled={offline || removal.busy}
          onPress={removal.run}
        />
      </View>
    </Swipeable>
  );
}
