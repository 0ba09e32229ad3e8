import { useStrings } from '@/platform/i18n';
import type { EditableClip } from './editable-clip';
import { strings } from './strings';

/** Names the camera of some clips, where there is more than one to tell apart. Namesakes are numbered. */
export function useCameraLabel(among: EditableClip[]): (clips: EditableClip[]) => string | undefined {
  const t = useStrings(strings);
  const names = new Map(among.map(({ cameraId, cameraName }) => [cameraId, cameraName || t.otherCamera]));
  return ([clip]) => {
    const name = clip && names.size > 1 ? names.get(clip.cameraId) : undefined;
    const namesakes = [...names.keys()].filter((id) => names.get(id) === name).sort();
    return clip && namesakes.length > 1 ? `${name} (${namesakes.indexOf(clip.cameraId) + 1})` : name;
  };
}
