import type { Category } from '@barrel/domain/records/kinds/money';
import { capitalised } from '@barrel/domain/values/words';
import type { IconName, Option } from '@/components';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  feed: 'leaf-outline',
  entry: 'ticket-outline',
  vet: 'medkit-outline',
  fuel: 'speedometer-outline',
  maintenance: 'construct-outline',
  equipment: 'bag-handle-outline',
  travel: 'map-outline',
  winnings: 'trophy-outline',
  sale: 'pricetag-outline',
  other: 'ellipsis-horizontal',
};

export function categoryOptions(categories: readonly Category[]): Option<Category>[] {
  return categories.map((value) => ({
    value,
    label: capitalised(value),
    icon: CATEGORY_ICONS[value],
  }));
}
