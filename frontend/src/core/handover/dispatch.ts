import {
  chunkReply,
  collectionPath,
  uploadPath,
  type ByteRange,
} from '@barrel/domain/upload/protocol';
import { readReply } from '../../api/failure';
import { chunkHeaders, type Parcel } from '../uploads';
import type { Bundle, BundlePorts } from './bundle';
import type { Errand, ErrandInHand } from './ports';

export interface DispatchPorts extends BundlePorts {
  serverUrl: string;
}

/** Gives the system all that the server lacks of a parcel: its record, and each chunk that is cut. */
export async function dispatch(
  { files, courier, serverUrl }: DispatchPorts,
  { id, kind, sizeBytes, received, createBody }: Parcel,
  bundle: Bundle,
  token: string,
  onArrival: (range: ByteRange) => void,
): Promise<ErrandInHand[]> {
  const errands: ErrandInHand[] = [];
  function send(errand: Errand): ErrandInHand {
    const headers = { ...errand.headers, authorization: `Bearer ${token}` };
    const inHand = courier.send({ ...errand, url: serverUrl + errand.url, headers });
    // The queue finds out for itself what did not arrive.
    inHand.reply.catch(() => {});
    errands.push(inHand);
    return inHand;
  }

  const path = `${bundle.folder}/record.json`;
  const headers = { 'content-type': 'application/json' };
  await files.write(path, JSON.stringify(createBody));
  send({ method: 'POST', url: collectionPath(kind), headers, path });

  for (const range of bundle.wanted(received)) {
    const piece = await bundle.piece(range);
    if (!piece) continue;
    const headers = chunkHeaders(range, sizeBytes, piece.digest);
    send({ method: 'PUT', url: uploadPath(kind, id), headers, path: piece.path })
      // A Wi-Fi sign-in page answers 200 too.
      .reply.then((reply) => readReply(reply, chunkReply))
      .then(
        () => onArrival(range),
        () => {},
      );
  }
  return errands;
}
