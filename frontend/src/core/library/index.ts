export { Intake, type Intent, type Outcome } from './intake';
export { isWished, Keeper, type KeeperState } from './keeper';
export type { IntakePorts, LibraryFiles } from './ports';
export { heldBytes, playableVariant, type Holding } from './shelf';
