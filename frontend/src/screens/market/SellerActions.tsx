import type { Listing, ListingStatus } from '@barrel/domain/market/listings';
import { InvalidField } from '@barrel/domain/values/invalid';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button, Row, useConfirm, useTell } from '@/components';
import { useRider } from '@/context/SessionContext';
import { ListingSaver } from '@/core/market/save-listing';
import { useNav } from '@/navigation';
import { LISTINGS } from './useListing';

export function SellerActions({ listing }: { listing: Listing }): ReactElement {
  const nav = useNav();
  const rider = useRider();
  const queries = useQueryClient();
  const confirm = useConfirm();
  const tell = useTell();

  async function moveTo(status: ListingStatus): Promise<void> {
    try {
      await new ListingSaver(rider, listing.id, listing).save({ ...listing, status });
    } catch (error) {
      if (!(error instanceof InvalidField)) throw error;
      void tell('Edit the listing first', `${error.reason}.`);
    } finally {
      await queries.invalidateQueries({ queryKey: [LISTINGS] });
    }
  }

  async function end(status: ListingStatus, title: string, confirmLabel: string): Promise<void> {
    const message = 'Buyers will no longer find it. Your conversations stay open.';
    if (await confirm({ title, message, confirmLabel })) await moveTo(status);
  }

  return (
    <Row wrap gap="sm">
      <Button
        small
        variant="secondary"
        label="Edit"
        onPress={() => nav.navigate('ListingForm', { listingId: listing.id })}
      />
      {listing.status === 'active' ? (
        <Button
          small
          variant="secondary"
          label="Withdraw"
          onPress={() => end('withdrawn', 'Withdraw this listing?', 'Withdraw')}
        />
      ) : (
        <Button
          small
          variant="tinted"
          label={listing.status === 'draft' ? 'Publish' : 'List again'}
          onPress={() => moveTo('active')}
        />
      )}
      {(listing.status === 'active' || listing.status === 'withdrawn') && (
        <Button
          small
          variant="tinted"
          label="Mark sold"
          onPress={() => end('sold', 'Mark this horse as sold?', 'Mark sold')}
        />
      )}
    </Row>
  );
}
