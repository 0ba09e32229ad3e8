import Camera from 'lucide-react-native/icons/camera';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { create } from 'zustand';
import { useStrings } from '@/platform/i18n';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { overFootage, radius } from '@/ui/theme';
import type * as Native from './camera';
import { PHOTO_QUALITY, sendingSize, type Capture, type Jpeg } from './photo-size';
import { cleanupStrings } from './strings';

interface Shoot {
  stream: MediaStream;
  finish: (capture: Capture | Promise<Capture>) => void;
}

const useShoot = create<{ shoot: Shoot | null }>(() => ({ shoot: null }));

/** The page's own viewfinder, since a file input would also offer the library. */
export const takePhoto: typeof Native.takePhoto = async () => {
  let stream: MediaStream;
  try {
    stream = await navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment', width: 1280 } });
  } catch (error) {
    return error instanceof DOMException && error.name === 'NotAllowedError' ? 'denied' : 'absent';
  }
  try {
    return await new Promise<Capture>((finish) => useShoot.setState({ shoot: { stream, finish } }));
  } finally {
    useShoot.setState({ shoot: null });
    for (const track of stream.getTracks()) track.stop();
  }
};

export const recoverPhoto: typeof Native.recoverPhoto = () => Promise.resolve(null);

async function stillOf(video: HTMLVideoElement): Promise<Jpeg> {
  const { width, height } = sendingSize({ width: video.videoWidth, height: video.videoHeight });
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(video, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY });
  return new Uint8Array(await jpeg.arrayBuffer());
}

function OpenCamera({ stream, finish }: Shoot): ReactNode {
  const t = useStrings(cleanupStrings);
  const video = useRef<HTMLVideoElement>(null);
  const [isLive, setLive] = useState(false);
  return (
    <Sheet title={t.takePhoto} onClose={() => finish('cancelled')}>
      <video
        ref={(element) => {
          video.current = element;
          if (element && element.srcObject !== stream) element.srcObject = stream;
        }}
        autoPlay
        muted
        playsInline
        aria-label={t.viewfinder}
        onPlaying={() => setLive(true)}
        style={{ width: '100%', maxHeight: '55vh', borderRadius: radius.md, background: overFootage.ground }}
      />
      <Button
        large
        icon={Camera}
        label={t.shoot}
        disabled={!isLive}
        onPress={() => video.current && finish(stillOf(video.current))}
      />
    </Sheet>
  );
}

export const Viewfinder: typeof Native.Viewfinder = () => {
  const { shoot } = useShoot();
  // Leaving the screen turns the camera off.
  useEffect(() => () => useShoot.getState().shoot?.finish('cancelled'), []);
  return shoot && <OpenCamera {...shoot} />;
};
