export { VideoList } from './VideoList';
export { VideoRow } from './VideoRow';
export { VideoTile } from './VideoTile';
export { AddVideoButton } from './AddVideoButton';
