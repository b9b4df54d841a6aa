import { APP_ID } from '@goodround/contract';
import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

/** YouTube plays only in a page with an https address, and asks an app to use its id as that address. */
export function VideoFrame({ src }: { src: string }): ReactElement {
  const html = `<meta name="viewport" content="width=device-width"><body style="margin:0">
    <iframe src="${src}" referrerpolicy="strict-origin-when-cross-origin" allow="autoplay; encrypted-media"
      allowfullscreen style="border:0;width:100vw;height:100vh"></iframe>`;
  return (
    <WebView
      testID="video"
      source={{ html, baseUrl: `https://${APP_ID}` }}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
    />
  );
}
