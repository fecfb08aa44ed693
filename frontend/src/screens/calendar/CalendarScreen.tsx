import type { RecordOf } from '@barrel/domain/records/registry';
import { daysOf, itemsOn, monthOf, soonestFirst } from '@barrel/domain/rules/event-agenda';
import { formatDay, type Day } from '@barrel/domain/values/day';
import { day as dayField } from '@barrel/domain/values/fields';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import {
  Banner,
  Button,
  Columns,
  EmptyState,
  IconButton,
  List,
  Row,
  Screen,
  Segmented,
  TabHeader,
  Text,
  TwoPanes,
  type Option,
} from '@/components';
import { useRider } from '@/context/SessionContext';
import { useRecords, useUser } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { useNav, useParams } from '@/navigation';
import { ChangedEvents } from './ChangedEvents';
import { ItemRow } from './ItemRow';
import { MonthGrid } from './MonthGrid';
import { RemindersBanner } from './RemindersBanner';

type View = 'month' | 'agenda';

const VIEWS: Option<View>[] = [
  { value: 'month', label: 'Month', icon: 'grid-outline' },
  { value: 'agenda', label: 'Agenda', icon: 'list-outline' },
];

interface ViewProps {
  /** Soonest first. */
  items: RecordOf<'calendarItem'>[];
  notices: ReactNode;
  buttons: ReactNode;
  onRefresh: () => Promise<void>;
}

function MonthView(props: ViewProps & { day: Day; onSelect: (day: Day) => void }): ReactElement {
  const { items, day, onSelect } = props;
  const today = useToday();
  const inMonth = useMemo(() => itemsOn(items, monthOf(day)), [items, day]);
  const onDay = itemsOn(inMonth, { from: day, to: day });
  return (
    <TwoPanes
      shares={[3, 2]}
      onRefresh={props.onRefresh}
      left={
        <>
          {props.notices}
          <MonthGrid selected={day} items={inMonth} onSelect={onSelect} />
        </>
      }
      right={
        <>
          <Row>
            <Text role="heading" variant="subheading" grow>
              {formatDay(day, 'EEEE, MMMM d')}
            </Text>
            {day !== today && (
              <Button small variant="tinted" label="Today" onPress={() => onSelect(today)} />
            )}
          </Row>
          {onDay.map((item) => (
            <ItemRow key={item.id} item={item} />
          ))}
          {onDay.length === 0 && (
            <EmptyState
              compact
              icon="calendar-clear-outline"
              title="Nothing planned"
              message="Add a race, a farrier visit or a payment."
            />
          )}
          {props.buttons}
        </>
      }
    />
  );
}

function AgendaView({ items, notices, buttons, onRefresh }: ViewProps): ReactElement {
  const today = useToday();
  const ahead = useMemo(() => items.filter((item) => daysOf(item).to >= today), [items, today]);
  return (
    <List
      items={ahead}
      keyOf={({ id }) => id}
      renderItem={(item) => <ItemRow key={item.id} item={item} />}
      sectionOf={(item) => {
        const { from } = daysOf(item);
        return from <= today ? 'Today' : formatDay(from, 'EEEE, MMM d, yyyy');
      }}
      top={notices}
      bottom={buttons}
      onRefresh={onRefresh}
      empty={
        <EmptyState
          icon="calendar-clear-outline"
          title="Nothing coming up"
          message="Add an item, or find an event to bring in its go-rounds and deadlines."
        />
      }
    />
  );
}

export function CalendarScreen(): ReactElement {
  const { sync } = useRider();
  const nav = useNav();
  const navigation = useNavigation();
  const today = useToday();
  // The day is a param, so that other screens can open the calendar on one.
  const { day: given } = useParams<'Calendar'>();
  const day = dayField.safeParse(given).data ?? today;
  const [view, setView] = useState<View>('month');
  const { visibleTypes } = useUser();
  const all = useRecords('calendarItem');
  const items = useMemo(
    () => soonestFirst(all.filter(({ type }) => visibleTypes.includes(type))),
    [all, visibleTypes],
  );

  const add = (): void => nav.navigate('CalendarItem', { day: view === 'month' ? day : today });
  const openPreferences = (): void => nav.navigate('CalendarPreferences');
  const hidden = all.length - items.length;
  const shared = {
    items,
    onRefresh: () => sync.now(),
    notices: (
      <>
        <RemindersBanner />
        <ChangedEvents />
      </>
    ),
    buttons: (
      <>
        <Columns>
          <Button variant="tinted" label="Add item" onPress={add} />
          <Button variant="tinted" label="Find events" onPress={() => nav.navigate('Events')} />
        </Columns>
        {hidden > 0 && (
          <Banner
            tone="neutral"
            icon="eye-off-outline"
            message={`${hidden} ${hidden === 1 ? 'item is' : 'items are'} of a hidden type.`}
            action={{ label: 'Change', onPress: openPreferences }}
          />
        )}
      </>
    ),
  };

  const header = (
    <TabHeader
      title="Calendar"
      add={{ label: 'Add calendar item', onPress: add }}
      actions={
        <>
          <Segmented iconsOnly label="View" options={VIEWS} value={view} onChange={setView} />
          <IconButton
            icon="options-outline"
            label="Calendar preferences"
            onPress={openPreferences}
          />
        </>
      }
    />
  );
  return (
    <Screen width={view === 'month' ? 'chart' : 'list'} header={header}>
      {view === 'month' ? (
        <MonthView
          {...shared}
          day={day}
          onSelect={(picked) => navigation.setParams({ day: picked } as never)}
        />
      ) : (
        <AgendaView {...shared} />
      )}
    </Screen>
  );
}
