import {STATUS_CODES} from 'node:http';
import type {Socket} from 'node:net';
import {ApiError} from '@fobless/protocol';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {isOutage, isVehicleGone} from '../database/faults';

export const MAX_BODY_BYTES = 64 * 1024;

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const [fault] = error.validation ?? [];
  if (fault) {
    return new ApiError('invalid_input', {
      message: fault.message,
      field: fault.instancePath.split('/')[1] || undefined,
    });
  }
  if (error.statusCode === 413) {
    return new ApiError('too_large', {
      message: `A request holds at most ${MAX_BODY_BYTES / 1024} KB.`,
    });
  }
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError('invalid_input', {message: error.message});
  }
  if (isVehicleGone(error)) {
    return new ApiError('not_found');
  }
  return new ApiError(isOutage(error) ? 'unreachable' : 'internal');
}

/** Answers any error in the `ApiFailure` shape. */
export function sendFailure(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const {status, failure} = toApiError(error);
  if (status >= 500) {
    request.log.error({err: error}, 'request failed');
  }
  if (failure.retryAfterS !== undefined) {
    reply.header('retry-after', failure.retryAfterS);
  }
  reply.status(status).send(failure);
}

/** The same for what Node could not read as a request. */
export function sendSocketFailure({code}: {code: string}, socket: Socket) {
  const {status, failure} = new ApiError(
    code === 'HPE_HEADER_OVERFLOW' ? 'too_large' : 'invalid_input',
  );
  const body = JSON.stringify(failure);
  if (socket.writable) {
    socket.write(
      `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\nContent-Type: application/json\r\nContent-Length: ${body.length}\r\n\r\n${body}`,
    );
  }
  socket.destroy();
}
