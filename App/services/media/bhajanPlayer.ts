import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer,
  type AudioStatus,
} from 'expo-audio';

import type { MediaItem } from '@domain/media/mediaItem';

import { neighbourOf, usePlayer } from '@/state/playerStore';

import { publicFileAddress } from '../files';
import { STALL_LIMIT } from './catalogue';

let player: AudioPlayer | undefined;
let stall: ReturnType<typeof setTimeout> | undefined;
let resumeAtSec = 0;

function enter(phase: 'loading' | 'playing' | 'paused' | 'failed'): void {
  clearTimeout(stall);
  usePlayer.setState({ phase });
  if (phase === 'loading') stall = setTimeout(() => enter('failed'), STALL_LIMIT);
  // Otherwise it would start by itself whenever the network came back.
  if (phase === 'failed') player?.pause();
}

function follow(status: AudioStatus): void {
  const { phase, current } = usePlayer.getState();
  if (!current || phase === 'failed') return;
  if (status.error) return enter('failed');
  if (status.didJustFinish) return finish();
  if (resumeAtSec > 0) {
    if (status.isLoaded) seekBhajan(resumeAtSec);
    return;
  }
  usePlayer.setState({ positionSec: status.currentTime });
  // The lock screen, a phone call and headphones all play and pause without asking the app.
  if (status.playing && !status.isBuffering) enter('playing');
  else if (phase === 'playing') enter(status.isBuffering ? 'loading' : 'paused');
}

function finish(): void {
  if (neighbourOf(usePlayer.getState(), 1)) return skipBhajan(1);
  pauseBhajan();
  seekBhajan(0);
}

function openPlayer(): AudioPlayer {
  // In the background, iOS would not give the session back for the next bhajan.
  const opened = createAudioPlayer(null, { keepAudioSessionActive: true });
  opened.addListener('playbackStatusUpdate', follow);
  return opened;
}

/** Once a sitting: each call makes iOS act on a lock-screen or headphone button one more time. */
function takeLockScreen(opened: AudioPlayer, title: string): void {
  // Its controls show only for a player that does not mix with others, and a video undoes that.
  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  }).catch(console.warn);
  // On Android this also starts the service that keeps it playing with the screen off.
  opened.setActiveForLockScreen(true, { title }, { showSeekBackward: true, showSeekForward: true });
}

function start(): void {
  enter('loading');
  try {
    player?.play();
  } catch {
    // iOS throws while a phone call holds the speaker.
    enter('failed');
  }
}

export function playBhajan(item: MediaItem, queue: readonly MediaItem[], fromSec = 0): void {
  const isFirst = usePlayer.getState().current === null;
  player ??= openPlayer();
  resumeAtSec = fromSec;
  usePlayer.setState({ current: item, queue, positionSec: fromSec });
  player.replace({ uri: publicFileAddress(item.storageKey) });
  if (isFirst) takeLockScreen(player, item.title);
  else player.updateLockScreenMetadata({ title: item.title });
  start();
}

export function pauseBhajan(): void {
  if (usePlayer.getState().phase === 'failed') return;
  player?.pause();
  enter('paused');
}

/** After a failure this loads the file again, and goes on from where it broke off. */
export function resumeBhajan(): void {
  const { current, queue, phase, positionSec } = usePlayer.getState();
  if (current && phase === 'failed') return playBhajan(current, queue, positionSec);
  start();
}

export function seekBhajan(positionSec: number): void {
  resumeAtSec = 0;
  usePlayer.setState({ positionSec });
  void player?.seekTo(positionSec);
}

export function skipBhajan(step: 1 | -1): void {
  const state = usePlayer.getState();
  const neighbour = neighbourOf(state, step);
  if (neighbour) playBhajan(neighbour, state.queue);
}

export function closeBhajan(): void {
  usePlayer.setState({ current: null, queue: [] });
  enter('paused');
  player?.pause();
  player?.setActiveForLockScreen(false);
}
