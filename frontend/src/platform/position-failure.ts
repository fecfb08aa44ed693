const MESSAGES = {
  denied: 'Location is turned off for this app. Type a town instead.',
  unavailable: 'Your position could not be found. Try again, or type a town.',
};

export const POSITION_TIMEOUT_MS = 20_000;

export class PositionFailure extends Error {
  constructor(readonly kind: keyof typeof MESSAGES) {
    super(MESSAGES[kind]);
  }
}
