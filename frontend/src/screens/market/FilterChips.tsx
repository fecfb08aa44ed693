import { asTyped } from '@barrel/domain/values/typed';
import { useState, type ReactElement } from 'react';
import { Chip, ChipRow, Chips, Columns } from '@/components';
import { PlaceSheet, type Place } from '@/components/places/PlaceSheet';
import { FormSheet, TextField, useAppForm } from '@/forms';
import { filterForm, formatPrice, NO_FILTERS, rangeLabel, type Filters } from './filters';

const RADII = [50, 100, 250, 500, 1000].map((miles) => ({ value: miles, label: `${miles} mi` }));

export interface Area {
  place: Place | null;
  miles: number;
}

interface FilterProps {
  filters: Filters;
  onFilters: (filters: Filters) => void;
}

function FilterSheet({
  filters,
  onFilters,
  onClose,
}: FilterProps & { onClose: () => void }): ReactElement {
  const form = useAppForm(filterForm, {
    breed: filters.breed,
    minPrice: asTyped(filters.minPrice, 2),
    maxPrice: asTyped(filters.maxPrice, 2),
    minAge: asTyped(filters.minAge),
    maxAge: asTyped(filters.maxAge),
  });
  const { control } = form;
  return (
    <FormSheet
      title="Filters"
      saveLabel="Show horses"
      form={form}
      onSave={onFilters}
      onClose={onClose}
    >
      <Columns>
        <TextField control={control} name="minPrice" label="Min price" kind="money" />
        <TextField control={control} name="maxPrice" label="Max price" kind="money" />
      </Columns>
      <Columns>
        <TextField control={control} name="minAge" label="Min age" kind="whole" />
        <TextField control={control} name="maxAge" label="Max age" kind="whole" />
      </Columns>
      <TextField control={control} name="breed" label="Breed" kind="name" placeholder="Any" />
    </FormSheet>
  );
}

export function FilterChips({
  area,
  onArea,
  ...props
}: FilterProps & { area: Area; onArea: (area: Area) => void }): ReactElement {
  const [open, setOpen] = useState<'filters' | 'area'>();
  const close = (): void => setOpen(undefined);
  const { breed, minPrice, maxPrice, minAge, maxAge } = props.filters;
  const chips = [
    { name: 'Price', sheet: 'filters', set: rangeLabel(minPrice, maxPrice, formatPrice) },
    { name: 'Age', sheet: 'filters', set: rangeLabel(minAge, maxAge, String) },
    { name: 'Breed', sheet: 'filters', set: breed },
    {
      name: 'Distance',
      sheet: 'area',
      set: area.place && `${area.miles} mi of ${area.place.name}`,
    },
  ] as const;

  function clear(): void {
    props.onFilters(NO_FILTERS);
    onArea({ ...area, place: null });
  }

  return (
    <>
      <ChipRow wrap>
        {chips.map(({ name, sheet, set }) => (
          <Chip
            key={name}
            opens
            selected={Boolean(set)}
            label={set ? `${name}: ${set}` : name}
            onPress={() => setOpen(sheet)}
          />
        ))}
        {chips.some(({ set }) => set) && (
          <Chip icon="close" label="Clear filters" onPress={clear} />
        )}
      </ChipRow>
      {open === 'filters' && <FilterSheet {...props} onClose={close} />}
      {open === 'area' && (
        <PlaceSheet
          title="Distance"
          noneLabel="Anywhere"
          onChange={(place) => onArea({ ...area, place })}
          onClose={close}
        >
          <Chips
            label="Within"
            options={RADII}
            value={area.miles}
            onChange={(miles) => onArea({ ...area, miles })}
          />
        </PlaceSheet>
      )}
    </>
  );
}
