import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

export function Gallery({ urls, name }: { urls: string[]; name: string }): ReactElement | null {
  const [width, setWidth] = useState(0);
  if (urls.length === 0) return null;
  // The next picture peeps in, to show that there is one.
  const style = { width: urls.length > 1 ? width * 0.88 : width, height: 220, marginRight: 2 };
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      className="-mx-4 -mt-4 grow-0 bg-line"
    >
      {urls.map((url, index) => (
        <Image key={url} source={url} accessibilityLabel={`${name}, picture ${index + 1}`} style={style} />
      ))}
    </ScrollView>
  );
}
