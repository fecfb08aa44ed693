import { seasonRange } from '@barrel/domain/rules/season';
import { travelCsv, travelReport, type TravelTotals } from '@barrel/domain/rules/travel-report';
import { formatMiles } from '@barrel/domain/values/miles';
import { formatCents, formatCentsShort } from '@barrel/domain/values/money';
import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  BackHeader,
  Card,
  Columns,
  DetailLine,
  EmptyState,
  IconButton,
  ListPage,
  SectionLabel,
  Text,
  TotalsBoard,
} from '@/components';
import { useRider } from '@/context/SessionContext';
import { DayField, useAppForm } from '@/forms';
import { dayRangeForm } from '@/forms/day-range';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { useCurrentSeason } from '@/hooks/useSeasons';
import { shareCsv } from '@/platform/share-file';
import { TripRow } from './TripRow';

const perMile = ({ centsPerMile }: TravelTotals): string =>
  centsPerMile === null ? '–' : formatCents(centsPerMile);

function RigTotals({ rigId, ...totals }: TravelTotals & { rigId: string | null }): ReactElement {
  return (
    <Card>
      <Text variant="subheading">{useRecord('rig', rigId)?.name ?? 'No rig'}</Text>
      <DetailLine label="Miles" value={formatMiles(totals.miles)} />
      <DetailLine label="Fuel" value={formatCents(totals.fuelCents)} />
      <DetailLine label="Travel" value={formatCents(totals.travelCents)} />
      <DetailLine label="Cost per mile" value={perMile(totals)} />
    </Card>
  );
}

export function TravelReportScreen(): ReactElement {
  const { records } = useRider();
  const { season, startMonth } = useCurrentSeason();
  const { control } = useAppForm(dayRangeForm, seasonRange(season, startMonth));
  const { from = '', to = '' } = dayRangeForm.safeParse(useWatch({ control })).data ?? {};
  const trips = useRecords('trip');
  const transactions = useRecords('transaction');
  const report = useMemo(
    () => travelReport(trips, transactions, { from, to }),
    [trips, transactions, from, to],
  );
  const { total } = report;

  function exportCsv(): Promise<void> {
    const csv = travelCsv(report, [...records.all('rig'), ...records.all('arena')]);
    return shareCsv(`travel-${from}-to-${to}.csv`, csv);
  }

  return (
    <ListPage
      width="form"
      header={
        <BackHeader
          title="Fuel and travel"
          actions={
            from && <IconButton icon="download-outline" label="Export CSV" onPress={exportCsv} />
          }
        />
      }
      top={
        <>
          <Columns>
            <DayField control={control} name="from" label="From" />
            <DayField control={control} name="to" label="To" />
          </Columns>
          <TotalsBoard
            figures={[
              { label: 'Miles', value: formatMiles(total.miles) },
              { label: 'Spent', value: formatCentsShort(total.fuelCents + total.travelCents) },
              { label: 'Per mile', value: perMile(total) },
            ]}
          />
          {report.byRig.map((totals) => (
            <RigTotals key={totals.rigId} {...totals} />
          ))}
          <SectionLabel title="Trips" />
        </>
      }
      items={report.trips}
      keyOf={(trip) => trip.id}
      renderItem={(trip) => <TripRow trip={trip} />}
      empty={
        <EmptyState
          icon="map-outline"
          title={from ? 'No trips in these dates' : 'The end is before the start'}
          message="Choose other dates. Costs come from fuel and travel expenses in Money."
        />
      }
    />
  );
}
