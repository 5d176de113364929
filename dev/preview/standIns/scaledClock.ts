import { systemClock, type Clock } from '../../../src/services/platform/Clock';

const SKEW_KEY = 'preview.clockSkewMs';
const SKEW_SAVE_STEP_MS = 500;

export interface ScaledClock extends Clock {
  /** Sets how many simulated seconds pass in a real one; 0 pauses. */
  setTimeScale(scale: number): void;
  /** Runs `durationMs` of simulated time as fast as the page can. */
  advance(durationMs: number): Promise<void>;
  /** In a timer's callback, the monotonic time at which it was due; otherwise the current time. */
  getDueMs(): number;
}

interface Timer {
  dueMs: number;
  callback(): void;
}

/**
 * While sped up or advancing, this clock never passes a pending timer, so a slow page delays
 * simulated time and skips none of it. Otherwise it runs like the phone's. Its lead over real time
 * is stored, so the date does not fall back when the page reloads.
 */
export function createScaledClock(): ScaledClock {
  let savedSkewMs = Number(localStorage.getItem(SKEW_KEY));
  const epochOriginMs = Date.now() + savedSkewMs;
  let anchor = { simulatedMs: 0, realMs: performance.now(), scale: 1 };
  let timers: Timer[] = [];
  let runningTimer: Timer | null = null;
  let isAdvancing = false;
  let latestMs = 0;
  let wakeUpTimeout: number | undefined;
  // Unlike setTimeout, a message starts a new task without a minimum delay.
  const channel = new MessageChannel();
  let isMessagePending = false;
  channel.port1.onmessage = () => {
    isMessagePending = false;
    runDueTimer();
  };

  function getTargetMs(): number {
    return anchor.simulatedMs + (performance.now() - anchor.realMs) * anchor.scale;
  }

  function getMonotonicMs(): number {
    const isRealTime = anchor.scale === 1 && !isAdvancing;
    const limitMs = isRealTime ? Infinity : ((runningTimer ?? timers[0])?.dueMs ?? Infinity);
    latestMs = Math.max(latestMs, Math.min(getTargetMs(), limitMs));
    return latestMs;
  }

  function getEpochMs(): number {
    return Math.round(epochOriginMs + getMonotonicMs());
  }

  function setAnchor(simulatedMs: number, scale: number): void {
    anchor = { simulatedMs, realMs: performance.now(), scale };
    scheduleWakeUp();
  }

  function scheduleWakeUp(): void {
    if (isMessagePending) {
      return;
    }
    clearTimeout(wakeUpTimeout);
    const waitMs = (timers[0]?.dueMs ?? Infinity) - getTargetMs();
    if (waitMs <= 0) {
      isMessagePending = true;
      channel.port2.postMessage(null);
    } else if (Number.isFinite(waitMs / anchor.scale)) {
      wakeUpTimeout = window.setTimeout(runDueTimer, Math.ceil(waitMs / anchor.scale));
    }
  }

  function saveSkew(): void {
    const skewMs = Math.max(0, getEpochMs() - Date.now());
    if (Math.abs(skewMs - savedSkewMs) >= SKEW_SAVE_STEP_MS) {
      savedSkewMs = skewMs;
      localStorage.setItem(SKEW_KEY, String(skewMs));
    }
  }

  function runDueTimer(): void {
    try {
      if (timers.length > 0 && timers[0].dueMs <= getTargetMs()) {
        [runningTimer, ...timers] = timers;
        saveSkew();
        runningTimer.callback();
      }
    } finally {
      runningTimer = null;
      scheduleWakeUp();
    }
  }

  function startTimer(callback: () => void, delayMs: number): () => void {
    const timer = { dueMs: getMonotonicMs() + Math.max(0, delayMs), callback };
    timers = [...timers, timer].sort((first, second) => first.dueMs - second.dueMs);
    scheduleWakeUp();
    return () => {
      timers = timers.filter(other => other !== timer);
    };
  }

  return {
    ...systemClock,
    getEpochMs,
    getMonotonicMs,
    startTimer,
    getDueMs: () => runningTimer?.dueMs ?? getMonotonicMs(),
    setTimeScale: scale => setAnchor(getMonotonicMs(), scale),
    advance: durationMs =>
      new Promise(resolve => {
        isAdvancing = true;
        startTimer(() => {
          setAnchor(getMonotonicMs(), anchor.scale);
          isAdvancing = false;
          resolve();
        }, durationMs);
        setAnchor(getMonotonicMs() + durationMs, anchor.scale);
      }),
  };
}
