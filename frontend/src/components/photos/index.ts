export { Photo, PhotoAvatar } from './Photo';
export { PhotoField } from './PhotoField';
export { usePhotoUri } from './usePhotoUri';
export { usePickPhoto } from './usePickPhoto';
