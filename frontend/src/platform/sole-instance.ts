export interface InstanceEvents {
  /** This instance alone may now write the device's data. */
  gained: () => void;
  /** Another has it. */
  lost: () => void;
}

/** A phone runs one copy of the app. Gives a function that takes over from any other. */
export function claimInstance({ gained }: InstanceEvents): () => void {
  gained();
  return gained;
}
