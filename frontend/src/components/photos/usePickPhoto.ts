import { Platform } from 'react-native';
import { useRider } from '@/context/SessionContext';
import { pickPhoto, type PhotoSource } from '@/platform/photo-picker';
import { useChoose } from '../useDialogs';

const SOURCES = [
  { value: 'camera', label: 'Take a photo' },
  { value: 'library', label: 'Choose from library' },
] as const;

/**
 * Gives a function that picks a photo and queues it. That resolves with `/photos/<id>`, or null if
 * the rider backs out. Without a source it asks for one, except in a browser, whose picker does.
 */
export function usePickPhoto(): (source?: PhotoSource) => Promise<string | null> {
  const { photos } = useRider();
  const choose = useChoose();
  return async (given = Platform.OS === 'web' ? 'library' : undefined) => {
    const source = given ?? (await choose({ title: 'Add a photo', choices: SOURCES }));
    const picked = source && (await pickPhoto(source));
    return picked && photos.add(picked);
  };
}
