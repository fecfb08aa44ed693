import { membership, type Membership } from '@barrel/domain/records/kinds/rider';
import { dequal } from 'dequal/lite';
import { useState, type ReactElement } from 'react';
import { Card, EmptyState, Icon, IconTile, Row, SectionLabel, Stack, Text } from '@/components';
import { Photo, PhotoField } from '@/components/photos';
import { FormSheet, TextField, useAppForm } from '@/forms';
import { useProfile } from './useProfile';

/** The shape of a bank card. */
const CARD_SHAPE = { aspectRatio: 1.586 };

interface SheetProps {
  opened?: Membership;
  onClose: () => void;
}

function MembershipSheet({ opened, onClose }: SheetProps): ReactElement {
  const [{ memberships }, save] = useProfile();
  const form = useAppForm(membership, opened ?? { association: '', number: '', photoUrl: null });

  /** The list may have changed on another device since this opened, so it is found by its content. */
  function replaceWith(...replacement: Membership[]): Promise<unknown> {
    const list = [...memberships];
    const index = list.findIndex((each) => dequal(each, opened));
    list.splice(index < 0 ? list.length : index, 1, ...replacement);
    return save({ memberships: list });
  }

  return (
    <FormSheet
      title={opened ? 'Edit membership' : 'Add membership'}
      form={form}
      onSave={replaceWith}
      onClose={onClose}
      remove={
        opened && {
          label: 'Delete membership',
          question: `Delete your ${opened.association} membership?`,
          onConfirm: () => replaceWith(),
        }
      }
    >
      <TextField control={form.control} name="association" label="Association" kind="name" />
      <TextField control={form.control} name="number" label="Member number" kind="code" />
      <PhotoField control={form.control} name="photoUrl" label="Card photo" />
    </FormSheet>
  );
}

export function Memberships(): ReactElement {
  const [{ memberships }] = useProfile();
  const [sheet, setSheet] = useState<{ opened?: Membership }>();
  return (
    <>
      <SectionLabel
        title="Memberships"
        add={{ label: 'Add membership', onPress: () => setSheet({}) }}
      />
      {memberships.map((each, index) => (
        <Card key={index} gap="md" onPress={() => setSheet({ opened: each })}>
          <Row>
            <IconTile name="id-card-outline" />
            <Stack grow gap="xs">
              <Text variant="strong">{each.association}</Text>
              {each.number ? <Text tone="muted">No. {each.number}</Text> : null}
            </Stack>
            <Icon name="chevron-forward" size={18} tone="muted" />
          </Row>
          {each.photoUrl && (
            <Photo
              photoUrl={each.photoUrl}
              label={`${each.association} card`}
              fit="contain"
              style={CARD_SHAPE}
            />
          )}
        </Card>
      ))}
      {memberships.length === 0 && (
        <EmptyState
          compact
          icon="id-card-outline"
          title="No memberships"
          message="Add your cards, so that they are at hand in the entry office."
        />
      )}
      {sheet && <MembershipSheet {...sheet} onClose={() => setSheet(undefined)} />}
    </>
  );
}
