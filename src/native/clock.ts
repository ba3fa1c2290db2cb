import type { Clock } from '../services/device';

export const clock: Clock = { now: () => new Date() };
