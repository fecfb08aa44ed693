export { blockHashOf } from './block-hash';
export { checkSize } from './fault';
export type { Digest, FileStore, PickedFile, QueuePorts } from './ports';
export { UploadQueue } from './queue';
export { openUploadService, type UploadService } from './service';
export { isUnderWay, statusOf } from './upload';
export type { FailureReason, QueueState, Upload, UploadState } from './upload';
export type { Lender, Parcel } from './lender';
export { chunkHeaders } from './remote';
