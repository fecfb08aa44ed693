import type { ReactElement } from 'react';
import { Page, TabHeader } from '@/components';
import { SectionLinks } from './SectionLinks';

export function HomeScreen(): ReactElement {
  return (
    <Page header={<TabHeader title="Home" />}>
      <SectionLinks />
    </Page>
  );
}
