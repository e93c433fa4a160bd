const LOAD_MS = 20;

class FakePlayer {
  audioKey = null;
  isLoaded = false;
  playing = false;
  volume = 1;
  listeners = [];
  anchor = { positionSec: 0, monotonicMs: 0 };

  get currentTime() {
    const playedMs = this.playing ? performance.now() - this.anchor.monotonicMs : 0;
    return this.anchor.positionSec + playedMs / 1000;
  }

  addListener(_, listener) {
    this.listeners.push(listener);
  }

  emitStatus() {
    this.listeners.forEach((listener) => listener({ playing: this.playing }));
  }

  replace({ uri }) {
    clearTimeout(this.loadTimeoutId);
    Object.assign(this, { audioKey: uri, isLoaded: false });
    this.seekTo(0);
    if (fakeAudio.loadMs !== null) {
      this.loadTimeoutId = setTimeout(() => {
        this.isLoaded = true;
        this.emitStatus();
      }, fakeAudio.loadMs);
    }
  }

  async seekTo(positionSec) {
    this.anchor = { positionSec, monotonicMs: performance.now() };
  }

  setPlaying(playing) {
    if (playing !== this.playing) {
      this.seekTo(this.currentTime);
      this.playing = playing;
      this.emitStatus();
    }
  }

  play() {
    fakeAudio.playedKeys.push(this.audioKey);
    this.setPlaying(true);
  }

  pause() {
    this.setPlaying(false);
  }
}

/** The device's side of expo-audio. A clip plays until the app or a test stops it. */
export const fakeAudio = {
  players: [],
  playedKeys: [],
  interruptionMode: null,
  /** The time that a clip takes to load; null means that loading fails. */
  loadMs: LOAD_MS,

  reset() {
    Object.assign(this, { players: [], playedKeys: [], loadMs: LOAD_MS });
  },
  findPlayer(audioKey) {
    return this.players.find((player) => player.audioKey === audioKey);
  },
  isPlaying(audioKey) {
    return this.findPlayer(audioKey)?.playing ?? false;
  },
};

export const expoAudioModule = {
  async setAudioModeAsync({ interruptionMode }) {
    fakeAudio.interruptionMode = interruptionMode;
  },
  createAudioPlayer() {
    const player = new FakePlayer();
    fakeAudio.players.push(player);
    return player;
  },
};
