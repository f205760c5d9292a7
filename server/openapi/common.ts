import type {CreateDocumentOptions, ZodOpenApiSchemaObject} from 'zod-openapi';
import {errorResponse} from '../../domain/errors';

/** JSON Schema cannot express a custom check or the result of a transform. */
export const DOCUMENT_OPTIONS: CreateDocumentOptions = {
  allowEmptySchema: {custom: true, pipe: true, transform: true},
};

const errorSchema = errorResponse.meta({id: 'Error'});

export const toJsonContent = (schema: ZodOpenApiSchemaObject) => ({
  'application/json': {schema},
});

export const describeError = (description: string) => ({
  description,
  content: toJsonContent(errorSchema),
});
