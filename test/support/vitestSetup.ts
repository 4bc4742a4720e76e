import { onlineManager } from '@tanstack/react-query';
import { afterEach, vi } from 'vitest';

// Files share their modules, so not even a failed test may leave these changed.
afterEach(() => {
  vi.useRealTimers();
  onlineManager.setOnline(true);
});
