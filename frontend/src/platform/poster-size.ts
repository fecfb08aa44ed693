export const POSTER = { longestSide: 720, quality: 0.8, timeoutMs: 8000 } as const;
