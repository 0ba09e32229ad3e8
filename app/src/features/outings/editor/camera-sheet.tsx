import Video from 'lucide-react-native/icons/video';
import { useState, type ReactNode } from 'react';
import { Chip } from '@/ui/choices';
import { Row } from '@/ui/layout';
import { ClockSheet, type OnMove } from './clock-sheet';
import { byCamera, type EditableClip } from './editable-clip';
import { useCameraLabel } from './use-camera-label';

interface Props {
  /** The first of each camera's is the one whose time is asked for. */
  clips: EditableClip[];
  /** Every clip that a correction could reach. */
  among: EditableClip[];
  onMove: OnMove;
  onClose: () => void;
}

/** Corrects the clock of one of the cameras that filmed these clips. */
export function CameraSheet({ clips, ...sheet }: Props): ReactNode {
  const labelOf = useCameraLabel(sheet.among);
  const cameras = byCamera(clips);
  const [chosen, choose] = useState(0);
  const first = cameras[chosen]?.[0];
  if (!first) return null;
  return (
    <ClockSheet key={first.id} {...sheet} clips={[first]} wholeCamera>
      {cameras.length > 1 && (
        <Row wrap>
          {cameras.map((camera, index) => (
            <Chip
              key={camera[0]?.id}
              icon={Video}
              label={labelOf(camera) ?? camera[0]?.fileName ?? ''}
              selected={index === chosen}
              onPress={() => choose(index)}
            />
          ))}
        </Row>
      )}
    </ClockSheet>
  );
}
