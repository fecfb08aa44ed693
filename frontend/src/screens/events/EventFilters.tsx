import { formatDays } from '@barrel/domain/rules/event-agenda';
import { formatDay, type Day } from '@barrel/domain/values/day';
import * as f from '@barrel/domain/values/fields';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { Chip, ChipRow, Columns, Segmented } from '@/components';
import { PlaceSheet, type Place } from '@/components/places/PlaceSheet';
import { DayField, FormSheet, TextField, useAppForm } from '@/forms';

export interface Filters {
  place: Place | null;
  radiusMiles: number;
  association: string;
  from: Day | null;
  to: Day | null;
}

export const NO_FILTERS: Filters = {
  place: null,
  radiusMiles: 100,
  association: '',
  from: null,
  to: null,
};

const RADII = [25, 50, 100, 250, 500].map((value) => ({ value, label: `${value} mi` }));

const associationSchema = z.object({ association: f.text() });
const datesSchema = z
  .object({ from: f.day.nullable(), to: f.day.nullable() })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'The end is before the start',
  });

interface FilterProps {
  filters: Filters;
  onChange: (changes: Partial<Filters>) => void;
}
type SheetProps = FilterProps & { onClose: () => void };

function AssociationSheet({ filters, onChange, onClose }: SheetProps): ReactElement {
  const form = useAppForm(associationSchema, { association: filters.association });
  return (
    <FormSheet
      title="Association"
      saveLabel="Apply"
      form={form}
      onSave={onChange}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="association"
        label="Name"
        kind="code"
        hint="Such as NBHA or WPRA. Leave it blank for all."
        autoFocus
      />
    </FormSheet>
  );
}

function DatesSheet({ filters: { from, to }, onChange, onClose }: SheetProps): ReactElement {
  const form = useAppForm(datesSchema, { from, to });
  return (
    <FormSheet title="Dates" saveLabel="Apply" form={form} onSave={onChange} onClose={onClose}>
      <Columns>
        <DayField control={form.control} name="from" label="From" hint="Blank for today" optional />
        <DayField control={form.control} name="to" label="To" optional />
      </Columns>
    </FormSheet>
  );
}

function datesText({ from, to }: Filters): string {
  if (from && to) return formatDays(from, to);
  if (from) return `From ${formatDay(from)}`;
  return to ? `Until ${formatDay(to)}` : '';
}

export function EventFilters({ filters, onChange }: FilterProps): ReactElement {
  const [open, setOpen] = useState<string>();
  const { place, radiusMiles, association } = filters;
  const sheet = { filters, onChange, onClose: () => setOpen(undefined) };
  const chosen = {
    Distance: place ? `${radiusMiles} mi · ${place.name}` : '',
    Association: association,
    Dates: datesText(filters),
  };
  return (
    <>
      <ChipRow wrap>
        {Object.entries(chosen).map(([name, text]) => (
          <Chip
            key={name}
            opens
            label={text || name}
            spokenLabel={text ? `${name}: ${text}` : name}
            selected={text !== ''}
            onPress={() => setOpen(name)}
          />
        ))}
      </ChipRow>
      {open === 'Distance' && (
        <PlaceSheet
          title="Distance"
          noneLabel="Anywhere"
          onChange={(picked) => onChange({ place: picked })}
          onClose={sheet.onClose}
        >
          <Segmented
            label="Within"
            options={RADII}
            value={radiusMiles}
            onChange={(miles) => onChange({ radiusMiles: miles })}
          />
        </PlaceSheet>
      )}
      {open === 'Association' && <AssociationSheet {...sheet} />}
      {open === 'Dates' && <DatesSheet {...sheet} />}
    </>
  );
}
