import { SECOND } from '@domain/core/time';

import { unreachable } from '../failures';

/** A slow network may take as long as it needs, so long as something moves. */
export const STALL_LIMIT = 45 * SECOND;

export interface Watching {
  signal: AbortSignal;
  onProgress?: (fraction: number) => void;
}

interface Transfer extends Watching {
  method: 'GET' | 'POST';
  url: string;
  responseType: 'blob' | 'json';
  headers?: Record<string, string>;
  body?: Blob;
}

/** Gives the answer's body, whatever its status. `fetch` would report no progress. */
export function transfer(options: Transfer): Promise<unknown> {
  const { method, url, responseType, headers = {}, body, signal, onProgress } = options;
  return new Promise((resolve, reject) => {
    if (signal.aborted) return reject(unreachable());
    const request = new XMLHttpRequest();
    const abort = () => request.abort();
    let stall = setTimeout(abort, STALL_LIMIT);
    signal.addEventListener('abort', abort);

    request.upload.onprogress = ({ loaded, total }) => {
      clearTimeout(stall);
      stall = setTimeout(abort, STALL_LIMIT);
      if (total > 0) onProgress?.(loaded / total);
    };
    request.onload = () => resolve(request.response);
    request.onloadend = () => {
      clearTimeout(stall);
      signal.removeEventListener('abort', abort);
      // This follows `load` too, when the promise is already settled.
      reject(unreachable());
    };

    request.open(method, url);
    request.responseType = responseType;
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.send(body);
  });
}
