import type { Readable } from 'node:stream';
import { FILE_TOO_LARGE, type Route, type RouteAnswer, type RouteRequest } from '@muster/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context, TokenActor, UserActor } from '../context';
import { invalid, tooLarge, type ApiError } from '../errors';

export const FILES_COOKIE = 'muster_files';

type RouteCall<R extends Route> = RouteRequest<R> & {
  ctx: Context;
  actor: R extends { access: 'public' }
    ? undefined
    : (R extends { access: readonly [] } ? never : UserActor) | (R extends { tokenScope: string } ? TokenActor : never);
  request: FastifyRequest;
  reply: FastifyReply;
};

export interface RouteHandler {
  route: Route;
  /** Also accepts the browser's files-only cookie, since an image or a download cannot carry a header. */
  filesCookie?: boolean;
  /** For a standard that has its own media type and shape of error. */
  protocol?: { contentType: string; errorBody(error: ApiError): object };
  run(call: never): Promise<unknown>;
}

/** Binds a route of the contract to its code. An answer that is not JSON is a stream or text. */
export const onRoute = <R extends Route>(
  route: R,
  run: (
    call: RouteCall<R>,
  ) => Promise<R extends { response: unknown } ? RouteAnswer<R> : void | string | Buffer | Readable>,
  options: Pick<RouteHandler, 'filesCookie'> = {},
): RouteHandler => ({ route, run, ...options });

/** The `file` part of an upload. Reading its bytes throws past the size limit, or if the upload breaks off. */
export async function uploadedFile(request: FastifyRequest): Promise<{ name: string; bytes: AsyncIterable<Buffer> }> {
  const broken = () => invalid('The upload did not arrive whole. Try again.', 'file');
  const part = request.isMultipart() ? await request.file().catch(() => Promise.reject(broken())) : undefined;
  if (part?.fieldname !== 'file') throw invalid('Send the file as a multipart part named "file".', 'file');
  const { file, filename, fields } = part;
  // A text part before the file may name it, for clients that cannot put every name in the part's header.
  const named = [fields.name].flat()[0];
  const name = named?.type === 'field' && typeof named.value === 'string' && named.value.split(/[/\\]/).at(-1);
  async function* bytes() {
    try {
      yield* file;
    } catch {
      throw broken();
    }
    if (file.truncated) throw tooLarge(FILE_TOO_LARGE);
  }
  return { name: name || filename, bytes: bytes() };
}
