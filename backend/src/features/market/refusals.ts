import { ApiError } from '../../http/errors';

export const notYours = (label: string): ApiError =>
  new ApiError(403, 'not_yours', `This ${label} is not yours`);

export const idTaken = (): ApiError =>
  new ApiError(409, 'id_taken', 'That id is in use. Choose a new one');
