import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, Text, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children?: ReactNode;
}

export function Sheet({ visible, title, onClose, children }: SheetProps): ReactElement | null {
  const { bottom } = useSafeAreaInsets();
  // A sheet lies over every screen, so it steps aside when another opens, as sign-in may.
  const focused = useIsFocused();
  if (!visible || !focused) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1 justify-end bg-black/50 pt-16">
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
          <View className="w-full max-w-2xl shrink self-center rounded-t-3xl bg-surface">
            <View className="mt-2 h-1 w-10 self-center rounded-full bg-line" />
            <View className="flex-row items-center py-1 pl-5 pr-2">
              <Text role="heading" aria-level={2} className="flex-1 text-lg font-bold text-ink">
                {title}
              </Text>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
            <ScrollView keyboardShouldPersistTaps="handled">
              <View className="gap-3 px-5" style={{ paddingBottom: Math.max(bottom, 20) }}>
                {children}
              </View>
            </ScrollView>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
