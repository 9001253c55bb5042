import {STATUS_CODES} from 'node:http';
import type {
  FastifyError,
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  FastifySchemaValidationError,
} from 'fastify';
import {isDatabaseUnavailable} from '../db/availability.ts';
import {
  PROBLEM_STATUSES,
  ProblemError,
  type ProblemCode,
} from '../http/problem.ts';
import {ProcessorError} from '../processors/paymentProcessor.ts';

/** Fastify's own client errors, other than 400. */
const CODES_BY_STATUS: Record<number, ProblemCode> = {
  404: 'not_found',
  413: 'request_too_large',
  415: 'unsupported_media_type',
};

function describeValidationError(
  {instancePath, params, message}: FastifySchemaValidationError,
  requestPart = 'request',
): ProblemError {
  const property = params.missingProperty ?? params.additionalProperty;
  const path = [...instancePath.split('/'), property].filter(Boolean);
  const field = path.join('.') || requestPart;
  return new ProblemError('invalid_request', `${field}: ${message}.`, {field});
}

function convertToProblem(error: FastifyError): ProblemError {
  if (error instanceof ProblemError) {
    return error;
  }
  if (error.validation?.[0]) {
    return describeValidationError(
      error.validation[0],
      error.validationContext,
    );
  }
  if (error instanceof ProcessorError) {
    return new ProblemError(
      'processor_unavailable',
      'The payment processor gave no definite answer.',
    );
  }
  if (error.statusCode === 503 || isDatabaseUnavailable(error)) {
    return new ProblemError(
      'service_unavailable',
      'The server is overloaded or its database is unreachable.',
      {retryAfterSeconds: 1},
    );
  }
  if (error.statusCode && error.statusCode < 500) {
    const code = CODES_BY_STATUS[error.statusCode] ?? 'invalid_request';
    return new ProblemError(code, error.message);
  }
  return new ProblemError('internal_error', 'An unexpected error occurred.');
}

export function sendProblem(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const {code, message, extensions} = convertToProblem(error);
  const status = PROBLEM_STATUSES[code];
  if (status >= 500) {
    request.log.error({err: error}, code);
  }
  if (extensions.retryAfterSeconds) {
    reply.header('retry-after', extensions.retryAfterSeconds);
  }
  reply
    .status(status)
    .type('application/problem+json')
    .send({
      title: STATUS_CODES[status],
      status,
      code,
      detail: message,
      ...extensions,
    });
}

export function registerErrorHandling(app: FastifyInstance): void {
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler(async () => {
    throw new ProblemError('not_found', 'No route has this method and path.');
  });
}
