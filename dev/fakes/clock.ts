import type { Clock } from '../../src/services/device';

interface FakeClock extends Clock {
  /** Stops the clock at `time`; null makes it follow the system clock. */
  setTime(time: Date | null): void;
}

export function createFakeClock(initialTime: Date | null = null): FakeClock {
  let fixedTime = initialTime;
  return {
    now: () => new Date(fixedTime ?? Date.now()),
    setTime(time) {
      fixedTime = time;
    },
  };
}
