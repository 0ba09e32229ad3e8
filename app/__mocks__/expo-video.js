// The package needs its native classes as soon as it is imported. A player loads a moment after it is made.
const { useEffect, useMemo } = require('react');

function createVideoPlayer(source) {
  const listeners = new Set();
  const emit = (name, event) => [...listeners].forEach((each) => each.name === name && each.listener(event));
  const load = (given) => {
    Object.assign(player, { source: given, status: given ? 'loading' : 'idle' });
    if (given) setTimeout(() => emit('statusChange', { status: (player.status = 'readyToPlay') }));
  };
  const player = {
    currentTime: 0,
    playing: false,
    play: () => emit('playingChange', { isPlaying: (player.playing = true) }),
    pause: () => emit('playingChange', { isPlaying: (player.playing = false) }),
    replaceAsync: async (given) => load(given),
    // As on iOS while it has no item.
    generateThumbnailsAsync: async () => [],
    addListener(name, listener) {
      const entry = { name, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
    release: () => listeners.clear(),
  };
  load(source);
  return player;
}

function useVideoPlayer(source, setUp) {
  const player = useMemo(() => {
    const made = createVideoPlayer(source);
    setUp?.(made);
    return made;
  }, [JSON.stringify(source)]);
  useEffect(() => player.release, [player]);
  return player;
}

module.exports = { VideoView: 'VideoView', createVideoPlayer, useVideoPlayer };
