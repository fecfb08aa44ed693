import { hasSomethingToShow, NEEDS_MEDIA, type Listing } from '@barrel/domain/market/listings';
import { InvalidField } from '@barrel/domain/values/invalid';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import type { z } from 'zod';
import { BackHeader, EmptyState, Page } from '@/components';
import { PlaceField } from '@/components/places/PlaceField';
import { useRider } from '@/context/SessionContext';
import { ListingSaver } from '@/core/market/save-listing';
import { FormPage, SwitchField, TextField, useAppForm } from '@/forms';
import { useNewId, useUser } from '@/hooks/useRecords';
import { useParams } from '@/navigation';
import { HorseField } from '@/screens/horses/HorseField';
import { NotLoaded } from './FetchStates';
import { fieldsToSave, listingDefaults, listingForm } from './listing-form';
import { PhotosField, VideosField } from './ListingMediaFields';
import { ListingEnded } from './ListingScreen';
import { LISTINGS, useListing } from './useListing';

function ListingForm({ opened }: { opened?: Listing }): ReactElement {
  const rider = useRider();
  const queries = useQueryClient();
  const { homeName, homeLat: lat, homeLng: lng } = useUser();
  const newId = useNewId();
  const [saver] = useState(() => new ListingSaver(rider, opened?.id ?? newId, opened));
  const home = lat === null || lng === null ? null : { name: homeName || 'Home', lat, lng };
  const form = useAppForm(listingForm, listingDefaults(opened, home));
  const { control } = form;
  const refreshLists = (): void => void queries.invalidateQueries({ queryKey: [LISTINGS] });

  async function save(values: z.output<typeof listingForm>): Promise<void> {
    const videos = values.videoIds
      .flatMap((id) => rider.records.get('video', id) ?? [])
      .map(({ status }) => ({ ready: status === 'ready' }));
    // A listing that is already up may show a video that this phone has not heard of yet.
    const goesUp = values.listed && opened?.status !== 'active';
    if (goesUp && !hasSomethingToShow(values.photoUrls.length, videos)) {
      throw new InvalidField('photoUrls', NEEDS_MEDIA);
    }
    await saver.save(fieldsToSave(values, opened));
    refreshLists();
  }

  return (
    <FormPage
      title={opened ? 'Edit listing' : 'List a horse'}
      form={form}
      onSave={save}
      remove={
        opened && {
          label: 'Delete listing',
          question: 'Delete this listing?',
          message: 'Your horse, its videos and your conversations with buyers are kept.',
          onConfirm: () => rider.api.delete(`/listings/${opened.id}`).then(refreshLists),
        }
      }
    >
      <HorseField
        control={control}
        name="horseId"
        label="Horse"
        hint="Buyers see its breed, sex and age, and none of its other records."
      />
      <TextField control={control} name="title" label="Title" />
      <TextField control={control} name="price" label="Price" kind="money" />
      <PlaceField
        control={control}
        name="location"
        label="Location"
        hint="Only the nearest town is kept and shown, never your exact spot."
      />
      <TextField control={control} name="description" label="Description" kind="multiline" />
      <PhotosField control={control} />
      <VideosField control={control} />
      <SwitchField
        control={control}
        name="listed"
        label="Show in the marketplace"
        hint="While this is off, only you can see the listing."
      />
    </FormPage>
  );
}

function EditListing({ listingId }: { listingId: string }): ReactElement {
  const rider = useRider();
  const fetched = useListing(listingId);
  // Once open, the form stays whatever later reads bring.
  const [opened, setOpened] = useState<Listing>();
  if (!opened && fetched.fresh && fetched.listing) setOpened(fetched.listing);

  if (opened?.sellerId === rider.id) return <ListingForm opened={opened} />;
  const notYours = (
    <EmptyState
      icon="lock-closed-outline"
      title="This listing is not yours"
      message="Only its seller can change it."
    />
  );
  return (
    <Page header={<BackHeader title="Edit listing" />}>
      {opened ? notYours : fetched.ended ? <ListingEnded /> : <NotLoaded {...fetched} />}
    </Page>
  );
}

export function ListingFormScreen(): ReactElement {
  const { listingId } = useParams<'ListingForm'>();
  return listingId ? <EditListing listingId={listingId} /> : <ListingForm />;
}
