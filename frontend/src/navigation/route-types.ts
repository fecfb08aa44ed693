import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { IconName } from '@/components/Icon';

/** A tile in Home's grid of sections. */
export interface SectionLink {
  label: string;
  icon: IconName;
  /** Lowest first. */
  order: number;
  /** A hook that gives the number of new things to show on the tile. */
  useCount?: () => number;
}

export interface Route {
  component: ComponentType;
  /** The browser tab's title. */
  title: string;
  /** The address under /app/, such as 'horses/:horseId'. Other params go in the query. */
  path: string;
  /** A `tab` must have one of the names in TABS. */
  kind: 'tab' | 'push' | 'form' | 'fullScreen';
  link?: SectionLink;
  options?: NativeStackNavigationOptions;
}

/** An area's screens, by name. Params are strings, because they come back from the address bar. */
export type Routes<Params extends Record<string, Record<string, string | undefined> | undefined>> =
  {
    [Name in keyof Params]: Route;
  };

/** The tabs in their order, with their icons at rest and when active. */
export const TABS = {
  Home: ['home-outline', 'home'],
  Horses: ['ribbon-outline', 'ribbon'],
  Videos: ['videocam-outline', 'videocam'],
  Calendar: ['calendar-outline', 'calendar'],
  Money: ['wallet-outline', 'wallet'],
} as const satisfies Record<string, readonly [IconName, IconName]>;

/** The name of the stack's first screen, which holds the tabs. */
export const TABS_SCREEN = 'Tabs';
