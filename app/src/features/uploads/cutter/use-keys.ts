import { useIsFocused } from 'expo-router';
import { useLayoutEffect, useRef } from 'react';
import { Platform } from 'react-native';
import type { Commands } from './commands';
import type { Playhead } from './use-playhead';

function actionOf(event: KeyboardEvent, commands: Commands, playhead: Playhead): (() => void) | undefined {
  // With Japanese input on, `key` is not the letter.
  const key =
    /^[ -~]+$/.test(event.key) && event.key !== 'Process'
      ? event.key.toLowerCase()
      : event.code.slice(3).toLowerCase();
  if (event.metaKey || event.ctrlKey)
    return key === 'z' ? commands[event.shiftKey ? 'redo' : 'undo'] : undefined;
  const stepS = event.shiftKey ? 10 : 1;
  const held: Record<string, (() => void) | undefined> = {
    arrowleft: () => playhead.step(-stepS),
    arrowright: () => playhead.step(stepS),
    pageup: () => playhead.step(-60),
    pagedown: () => playhead.step(60),
    arrowup: commands.previous,
    arrowdown: commands.next,
    home: () => playhead.seek(0),
    end: () => playhead.seek(Infinity),
    '+': commands.zoomIn,
    '=': commands.zoomIn,
    '-': commands.zoomOut,
  };
  const once: typeof held = {
    j: () => playhead.shuttle(-1),
    k: () => playhead.setRate(0),
    l: () => playhead.shuttle(1),
    i: commands.markIn,
    o: commands.markOut,
    r: commands.keep,
    x: commands.drop,
    delete: commands.drop,
    backspace: commands.drop,
    // A focused button takes the space bar for itself, before it gets here.
    ' ': commands.playPause,
  };
  return held[key] ?? (event.repeat ? undefined : once[key]);
}

/** An editor's keys, wherever the focus is. */
export function useKeys(commands: Commands, playhead: Playhead): void {
  const latest = useRef({ commands, playhead });
  const focused = useIsFocused();
  // Layout effects, so that no key is lost between the editor showing and its listening.
  useLayoutEffect(() => void (latest.current = { commands, playhead }));
  useLayoutEffect(() => {
    if (Platform.OS !== 'web' || !focused) return;
    const onKey = (event: KeyboardEvent): void => {
      const target = event.target instanceof Element ? event.target : null;
      const taken = target?.closest('[aria-modal]') ?? (event.key === ' ' && target?.closest('button'));
      const action =
        !taken && !event.altKey && actionOf(event, latest.current.commands, latest.current.playhead);
      if (!action) return;
      event.preventDefault();
      action();
    };
    window.addEventListener('keydown', onKey);
    return () => window.removeEventListener('keydown', onKey);
  }, [focused]);
}
