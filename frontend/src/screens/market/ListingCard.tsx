import type { Listing, ListingStatus } from '@barrel/domain/market/listings';
import { milesBetween } from '@barrel/domain/values/geo';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Card, Icon, Row, Stack, Text } from '@/components';
import { Photo } from '@/components/photos';
import { useUser } from '@/hooks/useRecords';
import { useNav } from '@/navigation';
import { radius, space, type Tone } from '@/theme';
import { formatPrice } from './filters';

const STATUSES: Record<ListingStatus, { label: string; tone: Tone }> = {
  draft: { label: 'Draft', tone: 'amber' },
  active: { label: 'For sale', tone: 'green' },
  sold: { label: 'Sold', tone: 'violet' },
  withdrawn: { label: 'Withdrawn', tone: 'red' },
};

export function StatusBadge({ status }: { status: ListingStatus }): ReactElement {
  return <Badge {...STATUSES[status]} />;
}

export const ageLabel = (age: number): string => (age === 0 ? 'Foal' : `${age} yr`);

/** The town, and how far it is from the place searched, or else from home. */
export function Whereabouts({ listing }: { listing: Listing }): ReactElement {
  const { homeLat: lat, homeLng: lng } = useUser();
  const fromHome =
    lat === null || lng === null ? null : milesBetween({ lat, lng }, listing.location);
  const miles = listing.distanceMiles ?? fromHome;
  return (
    <Row gap="xs">
      <Icon name="location-outline" size={16} tone="muted" />
      <Text grow variant="small" tone="muted">
        {listing.town}
        {miles !== null && ` · ${Math.round(miles).toLocaleString('en-US')} mi away`}
      </Text>
    </Row>
  );
}

interface ListingCardProps {
  listing: Listing;
  /** The seller's buttons. With them the card shows its status. */
  actions?: ReactNode;
}

export function ListingCard({ listing, actions }: ListingCardProps): ReactElement {
  const nav = useNav();
  const { id, title, price, breed, sex, age, videos, photoUrls } = listing;
  const cover = photoUrls[0] ?? videos.find((video) => video.posterUrl)?.posterUrl;
  return (
    <Card
      padding="none"
      gap="none"
      style={styles.card}
      footer={actions}
      onPress={() => nav.navigate('Listing', { listingId: id })}
    >
      <Photo photoUrl={cover} label="Cover photo" style={styles.cover} />
      <Stack grow gap="sm" style={styles.words}>
        <Row wrap gap="sm">
          {actions ? <StatusBadge status={listing.status} /> : null}
          {sex && <Badge label={sex} />}
          {age !== null && <Badge label={ageLabel(age)} />}
          {breed ? <Badge label={breed} /> : null}
          {videos.length > 0 && <Badge tone="blue" icon="videocam-outline" label="Video" />}
        </Row>
        <Text variant="subheading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="title" tabular>
          {formatPrice(price)}
        </Text>
        <Whereabouts listing={listing} />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.hero },
  cover: { aspectRatio: 16 / 9, borderRadius: 0 },
  words: { padding: space.lg, flexBasis: 'auto' },
});
