export class ApiError extends Error {
  constructor(status, code, message, fields) {
    super(message);
    Object.assign(this, { status, code, fields });
  }
}

export const invalid = (fields) => new ApiError(400, 'invalid', Object.values(fields)[0], fields);
export const unauthenticated = (message) => new ApiError(401, 'unauthenticated', message);
export const forbidden = (message) => new ApiError(403, 'forbidden', message);
export const notFound = (thing) => new ApiError(404, 'not_found', `This ${thing} was not found`);
export const refused = (code, message, fields) => new ApiError(409, code, message, fields);
