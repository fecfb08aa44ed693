import { useNavigation } from '@react-navigation/native';
import { use, type ReactElement } from 'react';
import { ActionTile, Grid, SectionLabel } from '@/components';
import { SectionLinksContext, type NamedLink } from '@/navigation/SectionLinksContext';

const useNoCount = (): number => 0;

function LinkTile({ link }: { link: NamedLink }): ReactElement {
  const { screen, label, icon, useCount = useNoCount } = link;
  const navigation = useNavigation();
  return (
    <ActionTile
      icon={icon}
      label={label}
      count={useCount()}
      onPress={() => navigation.navigate(screen as never)}
    />
  );
}

export function SectionLinks(): ReactElement {
  return (
    <>
      <SectionLabel title="More" />
      <Grid columns={3}>
        {use(SectionLinksContext).map((link) => (
          <LinkTile key={link.screen} link={link} />
        ))}
      </Grid>
    </>
  );
}
