import { createContext } from 'react';
import type { SectionLink } from './route-types';

export type NamedLink = SectionLink & { screen: string };

/** Home is itself in the route table, so it is handed the links and does not import the table. */
export const SectionLinksContext = createContext<readonly NamedLink[]>([]);
