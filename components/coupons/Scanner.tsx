import { useIsFocused } from '@react-navigation/native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useState, type ReactElement } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { onReturnToApp } from '@/utils/onReturnToApp';
import { prepareScanner } from '@/utils/prepareScanner';

const QR_ONLY = { barcodeTypes: ['qr' as const] };
const TYPE_INSTEAD = 'The camera is not available, so type the code below.';

export function Scanner({ onScan }: { onScan: (text: string) => void }): ReactElement | null {
  const [permission, askPermission, readPermission] = useCameraPermissions();
  const [camera, setCamera] = useState<'preparing' | 'ready' | 'failed'>('preparing');
  const [wasAsked, setWasAsked] = useState(false);
  const isFocused = useIsFocused();
  useEffect(() => {
    prepareScanner().then(
      () => setCamera('ready'),
      () => setCamera('failed'),
    );
  }, []);
  // It may have been allowed in Settings meanwhile.
  useEffect(() => onReturnToApp(readPermission), [readPermission]);

  if (camera === 'failed') return <Notice tone="caution" message={TYPE_INSTEAD} />;
  if (!permission?.granted) {
    const isDenied = wasAsked || permission?.status === 'denied';
    const onlySettingsCanAllow = Platform.OS !== 'web' && permission?.canAskAgain === false;
    const ask = (): Promise<unknown> =>
      askPermission().then(
        () => setWasAsked(true),
        () => setCamera('failed'),
      );
    return (
      <>
        <Notice tone="caution" message={isDenied ? TYPE_INSTEAD : null} />
        <Button
          variant="secondary"
          icon="camera-outline"
          label={onlySettingsCanAllow ? 'Allow the camera in Settings' : 'Scan with the camera'}
          onPress={onlySettingsCanAllow ? () => Linking.openSettings() : ask}
        />
      </>
    );
  }
  return (
    <View className="h-64 overflow-hidden rounded-xl bg-ink">
      {camera === 'ready' && isFocused && (
        <CameraView
          testID="camera"
          style={StyleSheet.absoluteFill}
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={({ data }) => onScan(data)}
          onMountError={() => setCamera('failed')}
        />
      )}
    </View>
  );
}
