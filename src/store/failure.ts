import {ApiError, type ApiFailure} from '@fobless/protocol';
import {KeyError} from '../key/KeyError';

/** An `ApiError` or a `KeyError`, as plain data. */
export interface Failure extends Omit<ApiFailure, 'code'> {
  code: ApiFailure['code'] | KeyError['code'];
}

const isFailure = (error: unknown): error is Failure =>
  typeof error === 'object' &&
  error !== null &&
  !(error instanceof Error) &&
  'code' in error;

export function toFailure(error: unknown): Failure {
  if (error instanceof ApiError) {
    return error.failure;
  }
  if (error instanceof KeyError) {
    return {code: error.code, message: error.message};
  }
  return isFailure(error) ? error : new ApiError('internal').failure;
}
