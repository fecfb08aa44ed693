import type * as phone from './PinMap';

/** react-native-maps has no web build, and map tiles would come from a hosted service. */
export const canShowMap = false;
export const PinMap: typeof phone.PinMap = () => null;
