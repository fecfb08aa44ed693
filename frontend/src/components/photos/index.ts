export { Photo, PhotoAvatar } from './Photo';
export { usePhotoUri } from './usePhotoUri';
