import type { Listing, ListingVideo } from '@barrel/domain/market/listings';
import { capitalised } from '@barrel/domain/values/words';
import type { ReactElement } from 'react';
import {
  BackHeader,
  Button,
  EmptyState,
  Grid,
  Page,
  RecordRow,
  SectionLabel,
  SpecGrid,
  Stack,
  Text,
} from '@/components';
import { Photo } from '@/components/photos';
import { VideoTile } from '@/components/videos';
import { useRider } from '@/context/SessionContext';
import { useNav, useParams } from '@/navigation';
import { NotLoaded, StaleBanner } from './FetchStates';
import { formatPrice } from './filters';
import { ageLabel, StatusBadge, Whereabouts } from './ListingCard';
import { SellerActions } from './SellerActions';
import { useListing } from './useListing';

const NOT_GIVEN = 'Not given';

function ListedVideo({ video, title }: { video: ListingVideo; title: string }): ReactElement {
  const nav = useNav();
  const { serverUrl } = useRider();
  const { playUrl, posterUrl, durationSec } = video;
  return (
    <RecordRow
      leading={
        <VideoTile
          posterUri={posterUrl && serverUrl + posterUrl}
          durationSec={durationSec}
          icon={playUrl ? 'play' : 'hourglass-outline'}
        />
      }
      title={title}
      subtitle={playUrl ? undefined : 'Being prepared. Check back soon.'}
      onPress={
        playUrl ? () => nav.navigate('Player', { url: serverUrl + playUrl, title }) : undefined
      }
    />
  );
}

function Details({ listing, mine }: { listing: Listing; mine: boolean }): ReactElement {
  const { title, price, breed, sex, age, sellerName, description, videos } = listing;
  const [cover, ...others] = listing.photoUrls;
  return (
    <>
      {cover && <Photo photoUrl={cover} label="Photo 1" fit="contain" />}
      <Stack gap="xs">
        {mine && <StatusBadge status={listing.status} />}
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="display" tone="blue" tabular>
          {formatPrice(price)}
        </Text>
        <Whereabouts listing={listing} />
      </Stack>
      <SpecGrid
        specs={[
          { label: 'Breed', value: breed || NOT_GIVEN },
          { label: 'Sex', value: sex ? capitalised(sex) : NOT_GIVEN },
          { label: 'Age', value: age === null ? NOT_GIVEN : ageLabel(age) },
          { label: 'Seller', value: sellerName },
        ]}
      />
      {description ? <Text selectable>{description}</Text> : null}
      {videos.length > 0 && <SectionLabel title="Videos" />}
      {videos.map((video, index) => (
        <ListedVideo key={video.id} video={video} title={`Video ${index + 1}`} />
      ))}
      {others.length > 0 && (
        <>
          <SectionLabel title="More photos" />
          <Grid columns={1}>
            {others.map((url, index) => (
              <Photo key={url} photoUrl={url} label={`Photo ${index + 2}`} fit="contain" />
            ))}
          </Grid>
        </>
      )}
    </>
  );
}

export function ListingEnded(): ReactElement {
  return (
    <EmptyState
      icon="pricetag-outline"
      title="This listing has ended"
      message="The horse was sold, or the seller took it off the market."
    />
  );
}

export function ListingScreen(): ReactElement {
  const nav = useNav();
  const rider = useRider();
  const { listingId } = useParams<'Listing'>();
  const fetched = useListing(listingId);
  const { listing, ended } = fetched;
  const header = <BackHeader title="Listing" />;
  if (!listing) {
    return <Page header={header}>{ended ? <ListingEnded /> : <NotLoaded {...fetched} />}</Page>;
  }

  const mine = listing.sellerId === rider.id;
  const footer = mine ? (
    <SellerActions listing={listing} />
  ) : (
    <Button
      icon="chatbubble-outline"
      label="Message seller"
      onPress={() => nav.navigate('Thread', { listingId: listing.id, withId: listing.sellerId })}
    />
  );
  return (
    <Page width="form" header={header} footer={footer} onRefresh={fetched.refresh}>
      <StaleBanner {...fetched} />
      <Details listing={listing} mine={mine} />
    </Page>
  );
}
