export type { Routes } from './route-types';
export { useNav, useParams, type Nav, type ScreenName } from './useNav';
