import type { ReactElement } from 'react';

export function VideoFrame({ src }: { src: string }): ReactElement {
  return (
    <iframe
      title="Video"
      src={src}
      allow="autoplay; encrypted-media; fullscreen"
      referrerPolicy="strict-origin-when-cross-origin"
      style={{ border: 0, width: '100%', height: '100%' }}
    />
  );
}
