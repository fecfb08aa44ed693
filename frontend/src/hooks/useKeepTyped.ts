import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirm } from '@/components';

/** Asks before leaving a page that is no form, while it holds typed text. */
export function useKeepTyped(hasText: boolean, title: string): void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(hasText, async ({ data }) => {
    const words = { title, confirmLabel: 'Discard', cancelLabel: 'Keep writing', danger: true };
    if (await confirm(words)) navigation.dispatch(data.action);
  });
}
