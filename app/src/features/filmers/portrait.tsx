import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { Column } from '@/ui/layout';
import { SignedImage } from '@/ui/signed-image';
import { radius, useColors } from '@/ui/theme';

const shape = { width: 88, height: 88, borderRadius: radius.round };

export function Portrait({ url }: { url: string | null }): ReactNode {
  const { sunken, sea } = useColors();
  if (url) return <SignedImage url={url} style={shape} />;
  return (
    <Column align="center" justify="center" style={[shape, { backgroundColor: sunken }]}>
      <Video size={36} strokeWidth={1.6} color={sea} />
    </Column>
  );
}
